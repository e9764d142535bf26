import { useFormActions } from '@/components/form/form-context';
import type { useItemList } from '@/components/form/ItemList';
import { useAccent } from '@/components/ui/accent';
import { textForValue } from '@/lib/forms/entry';
import { isKeyed, showsDecimalFeet, type Form } from '@/lib/forms/fields';
import { itemsAt, textAt } from '@/lib/forms/form';
import { withClosingSides } from '@/lib/outline/closing';
import { isClosed, type OutlineRules } from '@/lib/outline/faults';
import { measuredSides, readSides } from '@/lib/outline/form';
import { headingsOf, turnBetween, windingOf, type Side, type Turn } from '@/lib/outline/outline';
import { showError } from '@/stores/app/failures';
import {
  activeStop,
  closeKeypad,
  goToStop,
  openKeypad,
  useKeypad,
  type KeypadAction,
  type KeypadSequence,
} from '@/stores/app/keypad';

export type SideList = ReturnType<typeof useItemList>;

const TURN_KEYS: [Turn, Omit<KeypadAction, 'run'>][] = [
  ['left45', { label: '45°', spokenLabel: 'Turn 45° left', icon: 'arrow-undo-outline' }],
  ['left', { label: 'Left', spokenLabel: 'Turn Left', icon: 'arrow-back' }],
  ['right', { label: 'Right', spokenLabel: 'Turn Right', icon: 'arrow-forward' }],
  ['right45', { label: '45°', spokenLabel: 'Turn 45° right', icon: 'arrow-redo-outline' }],
];

/** Walks an outline on the keypad: a length, a turn, the next length, with the sheet open throughout. */
export function useWalk({ name, field }: SideList, rules: OutlineRules, newSide: (form: Form) => Form) {
  const { edit, currentForm } = useFormActions();
  const accent = useAccent();
  const { length: lengthField } = field.fields;
  if (!lengthField || !isKeyed(lengthField)) throw new Error(`${name} has no length`);
  const stopPrefix = `walk-${name}-`;

  const items = () => itemsAt(currentForm(), name);
  const sides = (all = items()) => measuredSides(readSides(all, lengthField));

  /** Keeps what each side already holds besides its turn, and adds the new ones. */
  const extendTo = (whole: Side[]) => {
    const before = items();
    edit({
      [name]: whole.map(({ length, turn }, at) => ({
        ...(before[at] ?? { ...newSide(currentForm()), length: textForValue(lengthField, length) }),
        turn,
      })),
    });
  };

  function closingOffer(): Side[] | null {
    const whole = sides().length === items().length ? withClosingSides(sides()) : null;
    return whole && whole.length <= field.max ? whole : null;
  }

  function endWalk() {
    const turnAtA = turnBetween(headingsOf(sides()).at(-1) ?? 0, 0);
    if (turnAtA && isClosed(sides(), rules.closesWithin))
      edit({ [`${name}.${sides().length - 1}.turn`]: turnAtA });
    closeKeypad();
  }

  function closeOutline() {
    if (isClosed(sides(), rules.closesWithin)) return endWalk();
    const whole = closingOffer();
    if (whole) extendTo(whole);
    closeKeypad();
    if (!whole) showError("Two more sides can't close it yet. Add the next side, or check the turns.");
  }

  const walkFrom = (at: number): KeypadSequence => {
    function commit(length: string) {
      const before = items();
      const turn = windingOf([...sides(before), { turn: 'left' }]);
      if (at < before.length) edit({ [`${name}.${at}.length`]: length });
      else if (length) edit({ [name]: [...before, { ...newSide(currentForm()), length, turn }] });
    }

    function goOn(turn?: Turn) {
      // With no length keyed, a turn mends the one before, and Next ends the walk.
      if (at >= items().length)
        return turn ? void (at > 0 && edit({ [`${name}.${at - 1}.turn`]: turn })) : endWalk();
      if (turn) edit({ [`${name}.${at}.turn`]: turn });
      if (at + 1 >= field.max || isClosed(sides(), rules.closesWithin)) endWalk();
      else goToStop(walkFrom(at + 1), 0);
    }

    const actions: KeypadAction[] = [
      ...TURN_KEYS.map(([turn, key]) => ({ ...key, testID: `turn-${turn}`, run: () => goOn(turn) })),
      {
        label: 'Close',
        spokenLabel: 'Close the outline',
        icon: 'square-outline',
        testID: 'turn-close',
        run: closeOutline,
      },
    ];
    const form = currentForm();
    const stop = {
      id: stopPrefix + at,
      label: `${rules.sideName(at, Infinity)}: ${lengthField.label}`,
      field: lengthField,
      decimalFeet: showsDecimalFeet(lengthField, form),
      text: textAt(form, `${name}.${at}.length`),
      commit,
      actions,
      next: { label: 'Next', run: () => goOn() },
    };
    return { accent, stops: [stop] };
  };

  const stopId = useKeypad((keypad) => activeStop(keypad)?.id);
  return {
    lengthField,
    /** The side being keyed, or null while no walk is under way. */
    walking: stopId?.startsWith(stopPrefix) ? Number(stopId.slice(stopPrefix.length)) : null,
    start: () => openKeypad(walkFrom(items().length)),
    extendTo,
  };
}
