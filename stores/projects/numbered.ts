import type { NumberedKind } from '@/lib/records/bodies';
import { requirePro } from '@/stores/account/billing';
import { attempt } from '@/stores/app/failures';
import { confirm } from '@/stores/app/prompts';

import { operations } from './library';
import { offerUndo } from './undo';

/** `title` names it, as "Order 2" does. `effect` says what changes once it no longer counts. */
export async function askToWithdraw(kind: NumberedKind, id: string, title: string, effect: string) {
  if (!requirePro()) return;
  const message = `${effect} It stays in the list, marked as withdrawn.`;
  if (!(await confirm({ title: `Withdraw ${title}?`, message, action: 'Withdraw', destructive: true })))
    return;
  await attempt(async () => {
    await operations.setWithdrawn(kind, id, true);
    offerUndo(`${title} is withdrawn`, () => operations.setWithdrawn(kind, id, false));
  });
}
