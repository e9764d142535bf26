import * as v from 'valibot';

import { persisted } from './persisted';

const MOST_KEPT = 6;

/** What the scratch pad last worked out, newest first, as text that reads back exactly. */
export const useLastResults = persisted(
  'last-results',
  'last results',
  v.object({ texts: v.optional(v.array(v.string()), []) }),
);

export async function keepResult(text: string): Promise<void> {
  await useLastResults.load();
  const others = useLastResults.getState().texts.filter((other) => other !== text);
  await useLastResults.update({ texts: [text, ...others].slice(0, MOST_KEPT) });
}
