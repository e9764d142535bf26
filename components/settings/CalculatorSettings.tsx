import { useState } from 'react';

import { FieldGrid } from '@/components/form/FieldGrid';
import { KeyedField } from '@/components/keypad/KeyedField';
import { ChipChoice } from '@/components/ui/Chip';
import { ListRow } from '@/components/ui/ListRow';
import { Toggle } from '@/components/ui/Toggle';
import { categoryColour } from '@/constants/tokens';
import { WASTE } from '@/lib/calculation/materials';
import { textScale } from '@/lib/device/text-scale';
import { type CountField } from '@/lib/forms/fields';
import { readKeyed } from '@/lib/forms/read-field';
import { RATE_RANGE, withDefaultWaste } from '@/lib/settings';
import { useSettings } from '@/stores/app/settings';
import { changeDefaults } from '@/stores/calculator/defaults';

import { SettingsGroup } from './SettingsGroup';

const RATE = { kind: 'count', ...RATE_RANGE } as const;

const NUMBERS = {
  wastePct: { ...WASTE, label: 'Default waste' },
  paintCoverage: { ...RATE, label: 'Paint coverage', unit: 'sq ft' },
  blocksPerMortarBag: { ...RATE, label: 'Blocks per bag' },
  bricksPerMortarBag: { ...RATE, label: 'Bricks per bag' },
} satisfies Record<string, CountField>;

const PRECISIONS = [
  { value: 8, label: '1/8"' },
  { value: 16, label: '1/16"' },
] as const;

const BAG_SIZES = ([40, 60, 80] as const).map((value) => ({ value, label: `${value} lb` }));

function NumberSetting({ name, paired }: { name: keyof typeof NUMBERS; paired?: boolean }) {
  const value = useSettings((settings) => settings[name]);
  const [cleared, setCleared] = useState(false);
  const field = NUMBERS[name];

  // The keypad refuses anything out of range, so only an empty entry can fail here.
  function change(text: string) {
    const next = readKeyed(field, text).value?.valueOf();
    setCleared(next === undefined);
    if (next === undefined) return;
    void changeDefaults(
      name === 'wastePct' ? withDefaultWaste(useSettings.getState(), next) : { [name]: next },
    );
  }

  return (
    <KeyedField
      id={name}
      field={field}
      hideLabel={!paired}
      text={String(value)}
      error={cleared ? `${field.label} can't be empty, so it is still ${value}` : undefined}
      onChange={change}
      style={paired && { flexGrow: 1, flexShrink: 1, flexBasis: 120 * textScale() }}
    />
  );
}

export function CalculatorSettings() {
  const { wasteChosen, fractionDenom, bagLb } = useSettings();
  const masonry = categoryColour['Concrete and Masonry'];
  return (
    <SettingsGroup title="Calculators">
      <>
        <ListRow inset icon="cut-outline" title="Default waste" detail="Where a new calculation starts" />
        <NumberSetting name="wastePct" />
        <Toggle
          label="Also for concrete and paint"
          value={wasteChosen}
          onChange={(on) => void changeDefaults({ wasteChosen: on, wasteSwitchSet: true })}
          testID="setting-wasteChosen"
        />
      </>
      <>
        <ListRow
          inset
          icon="resize-outline"
          tint={categoryColour['Layout and Math']}
          title="Fraction precision"
          detail="How finely results are rounded"
        />
        <ChipChoice
          label="Fraction precision"
          options={PRECISIONS}
          value={fractionDenom}
          onChange={(next) => void changeDefaults({ fractionDenom: next })}
          testID="setting-fractionDenom"
        />
      </>
      <>
        <ListRow
          inset
          icon="color-fill-outline"
          tint={categoryColour.Finishes}
          title="Paint coverage"
          detail="One coat from a gallon, as on the can"
        />
        <NumberSetting name="paintCoverage" />
      </>
      <>
        <ListRow
          inset
          icon="layers-outline"
          tint={masonry}
          title="Concrete bag size"
          detail="The pre-mix that you usually buy"
        />
        <ChipChoice
          label="Concrete bag size"
          options={BAG_SIZES}
          value={bagLb}
          onChange={(next) => void changeDefaults({ bagLb: next })}
          testID="setting-bagLb"
        />
      </>
      <>
        <ListRow
          inset
          icon="apps-outline"
          tint={masonry}
          title="Mortar ratios"
          detail="Per bag of masonry cement, sand extra"
        />
        <FieldGrid>
          <NumberSetting name="blocksPerMortarBag" paired />
          <NumberSetting name="bricksPerMortarBag" paired />
        </FieldGrid>
      </>
    </SettingsGroup>
  );
}
