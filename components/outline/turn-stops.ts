import type { KeyedField } from '@/lib/forms/fields';
import { readKeyed } from '@/lib/forms/read-field';
import { DEGREES_FIELD, readTurn } from '@/lib/outline/form';
import { degreesOf, type Side, type Turn, type Way } from '@/lib/outline/outline';
import { bayAngle, baySides } from '@/lib/outline/shapes';
import { showError } from '@/stores/app/failures';
import type { KeypadAction, KeypadStop } from '@/stores/app/keypad';

export const WAY_KEYS: Record<Way, Omit<KeypadAction, 'run'>> = {
  left: { label: 'Left', spokenLabel: 'Turn Left', icon: 'arrow-back', testID: 'turn-left' },
  right: { label: 'Right', spokenLabel: 'Turn Right', icon: 'arrow-forward', testID: 'turn-right' },
};

/** Asks how many degrees a turn is, and which way. Next keeps the way that it has. */
export function angleStop(id: string, turn: Turn, set: (turn: Turn) => void, goOn: () => void): KeypadStop {
  const present = degreesOf(turn);
  let size = Math.abs(present);
  const setWay = (way: Way) => set(readTurn(way + size)?.value ?? turn);
  return {
    id,
    label: 'Degrees off straight ahead',
    field: DEGREES_FIELD,
    text: String(size),
    commit(text) {
      size = readKeyed(DEGREES_FIELD, text).value?.valueOf() ?? 90;
      setWay(present > 0 ? 'left' : 'right');
    },
    actions: (['left', 'right'] as const).map((way) => ({
      ...WAY_KEYS[way],
      run() {
        setWay(way);
        goOn();
      },
    })),
    next: { label: 'Next', run: goOn },
  };
}

/** What has been keyed of a bay, which is kept if the keypad closes halfway. */
export type BayTexts = { out: string; face: string; atWall: string };

type BayOptions = Pick<KeypadStop, 'id' | 'decimalFeet'> & { field: KeyedField; way: Way; texts: BayTexts };

/** Asks for a bay as plans give it: how far out, how wide a face, and then its angle or its width at the wall. */
export function bayStops(
  { id, decimalFeet, field, way, texts }: BayOptions,
  add: (turn: Turn, sides: Side[]) => void,
): KeypadStop[] {
  function finish(angle?: number) {
    const [out, face, atWall] = [texts.out, texts.face, texts.atWall].map(
      (text) => readKeyed(field, text).value,
    );
    if (!out || !face) return showError('A bay needs how far out it stands, and the width of its face.');
    if (angle) return add(...baySides(way, out, face, angle));
    if (!atWall) return showError("Key the bay's width at the wall, or tap its angle.");
    if (atWall.lt(face)) return showError("A bay's width at the wall can't be less than its face.");
    add(...baySides(way, out, face, bayAngle(out, face, atWall)));
  }
  const stop = (name: keyof BayTexts, label: string): KeypadStop => ({
    id: `${id}-${name}`,
    label,
    field: { ...field, label },
    decimalFeet,
    text: texts[name],
    commit: (text) => void (texts[name] = text),
  });
  return [
    stop('out', 'Bay: how far out'),
    stop('face', 'Bay: width of its face'),
    {
      ...stop('atWall', 'Bay: angle, or width at the wall'),
      actions: [30, 45, 60, 90].map((angle) => ({
        label: angle === 90 ? 'Square' : `${angle}°`,
        testID: `bay-${angle}`,
        run: () => finish(angle),
      })),
      next: { label: 'Add bay', run: () => finish() },
    },
  ];
}
