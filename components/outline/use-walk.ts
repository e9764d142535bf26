import { useRef } from 'react';

import { useFormActions } from '@/components/form/form-context';
import type { useItemList } from '@/components/form/ItemList';
import { useAccent } from '@/components/ui/accent';
import { textForValue } from '@/lib/forms/entry';
import { isKeyed, showsDecimalFeet, type Form } from '@/lib/forms/fields';
import { itemsAt, textAt } from '@/lib/forms/form';
import { withClosingSides, withSideToStart } from '@/lib/outline/closing';
import type { OutlineRules } from '@/lib/outline/faults';
import { closes } from '@/lib/outline/fit';
import { measuredSides, readSides, turnIn } from '@/lib/outline/form';
import { headingsOf, turnBetween, windingOf, type Side, type Turn, type Way } from '@/lib/outline/outline';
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

import { angleStop, bayStops, WAY_KEYS, type BayTexts } from './turn-stops';

export type SideList = ReturnType<typeof useItemList>;

const TURN_KEYS: [Turn, Omit<KeypadAction, 'run'>][] = [
  [
    'left45',
    { label: '45°', spokenLabel: 'Turn 45° left', icon: 'arrow-undo-outline', testID: 'turn-left45' },
  ],
  ['left', WAY_KEYS.left],
  ['right', WAY_KEYS.right],
  [
    'right45',
    { label: '45°', spokenLabel: 'Turn 45° right', icon: 'arrow-redo-outline', testID: 'turn-right45' },
  ],
];

const NO_BAY = (): BayTexts => ({ out: '', face: '', atWall: '' });

/** Walks an outline on the keypad: a length, a turn, the next length, with the sheet open throughout. */
export function useWalk({ name, field }: SideList, rules: OutlineRules, newSide: (form: Form) => Form) {
  const { edit, currentForm } = useFormActions();
  const accent = useAccent();
  const { length: lengthField } = field.fields;
  if (!lengthField || !isKeyed(lengthField)) throw new Error(`${name} has no length`);
  const bay = useRef(NO_BAY());
  const stopPrefix = `walk-${name}-`;

  const items = () => itemsAt(currentForm(), name);
  const sides = (all = items()) => measuredSides(readSides(all, lengthField));

  const itemFor = ({ length, turn }: Side): Form => ({
    ...newSide(currentForm()),
    length: textForValue(lengthField, length),
    turn,
  });

  /** Keeps what each side already holds besides its turn, and adds the new ones. */
  const extendTo = (whole: Side[]) => {
    const before = items();
    edit({ [name]: whole.map((side, at) => ({ ...(before[at] ?? itemFor(side)), turn: side.turn })) });
  };

  function endWalk() {
    const turnAtA = turnBetween(headingsOf(sides()).at(-1) ?? 0, 0);
    if (turnAtA && closes(sides(), rules)) edit({ [`${name}.${sides().length - 1}.turn`]: turnAtA });
    closeKeypad();
  }

  function closeWith(offer: typeof withClosingSides, refusal: string) {
    if (closes(sides(), rules)) return endWalk();
    const whole = sides().length === items().length && offer(sides(), rules);
    closeKeypad();
    if (whole && whole.length <= field.max) extendTo(whole);
    else showError(refusal);
  }

  function goOnAfter(at: number) {
    if (at + 1 >= field.max || closes(sides(), rules)) endWalk();
    else goToStop(walkFrom(at + 1), 0);
  }

  const bayAfter = (at: number, way: Way): KeypadSequence => ({
    accent,
    stops: bayStops(
      {
        id: stopPrefix + at,
        field: lengthField,
        decimalFeet: showsDecimalFeet(lengthField, currentForm()),
        way,
        texts: bay.current,
      },
      (turn, added) => {
        if (at + added.length >= field.max)
          return showError(`A bay would make more than ${field.max} sides.`);
        const before = items().map((item, index) => (index === at ? { ...item, turn } : item));
        edit({ [name]: [...before, ...added.map(itemFor)] });
        bay.current = NO_BAY();
        goOnAfter(at + added.length);
      },
    ),
  });

  /** Any angle at the end of this side, a bay, or a last side at whatever angle closes the outline. */
  function moreAfter(at: number): KeypadSequence {
    const setTurn = (turn: Turn) => edit({ [`${name}.${at}.turn`]: turn });
    const stop = angleStop(`${stopPrefix}${at}-angle`, turnIn(items()[at] ?? {}), setTurn, () =>
      goOnAfter(at),
    );
    const bayKey = (way: Way): KeypadAction => ({
      label: 'Bay',
      spokenLabel: `Add a bay to the ${way}`,
      icon: WAY_KEYS[way].icon,
      testID: `bay-${way}`,
      run: () => goToStop(bayAfter(at, way), 0),
    });
    const toStart: KeypadAction = {
      label: 'To start',
      spokenLabel: 'To start: close with one straight side',
      icon: 'triangle-outline',
      testID: 'turn-to-start',
      run: () => closeWith(withSideToStart, "One side can't run straight back to the start from here."),
    };
    const actions = [bayKey('left'), ...(stop.actions ?? []), bayKey('right'), toStart];
    return { accent, stops: [{ ...stop, actions }] };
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
      goOnAfter(at);
    }

    const actions: KeypadAction[] = [
      ...TURN_KEYS.map(([turn, key]) => ({ ...key, run: () => goOn(turn) })),
      {
        label: 'More',
        spokenLabel: 'More: another angle, or a bay',
        icon: 'ellipsis-horizontal',
        testID: 'turn-more',
        run: () => void (items().length && goToStop(moreAfter(items().length - 1), 0)),
      },
      {
        label: 'Close',
        spokenLabel: 'Close the outline',
        icon: 'square-outline',
        testID: 'turn-close',
        run: () =>
          closeWith(
            withClosingSides,
            "Two more sides can't close it yet. Add the next side, or check the turns.",
          ),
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
    walking: stopId?.startsWith(stopPrefix) ? parseInt(stopId.slice(stopPrefix.length)) : null,
    start: () => openKeypad(walkFrom(items().length)),
    extendTo,
  };
}
