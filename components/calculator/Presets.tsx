import { StyleSheet, View } from 'react-native';

import { useAccent } from '@/components/ui/accent';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touch } from '@/components/ui/Touch';
import { corner, gap } from '@/constants/tokens';
import type { Preset } from '@/lib/calculation/definition';
import { vibrate } from '@/stores/app/vibrate';

export type PresetProps = { presets: readonly Preset[]; onPreset: (preset: Preset) => void };

/** Pictures with no box around them, so that they are not taken for the modes above. */
export function Presets({ presets, onPreset }: PresetProps) {
  const accent = useAccent();
  return (
    <View role="group" aria-label="Presets" style={styles.row}>
      {presets.map((preset) => (
        <Touch
          key={preset.label}
          label={`Preset: ${preset.label}`}
          onPress={() => {
            vibrate('choice');
            onPreset(preset);
          }}
          style={styles.preset}
        >
          <Icon name={preset.icon} size={22} tint={accent} />
          <AppText variant="small">{preset.label}</AppText>
        </Touch>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', marginVertical: -gap.xs },
  preset: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: corner.button,
  },
});
