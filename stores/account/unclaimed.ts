import { eraseLogo } from '@/lib/device/logo';
import { formatCount } from '@/lib/measure/format';
import type { Unclaimed } from '@/lib/records/unclaimed';
import { notify } from '@/stores/app/notice';
import { confirm, pick } from '@/stores/app/prompts';
import { records } from '@/stores/projects/records';

const ORIGINS = {
  'same-address': 'from your deleted account',
  'signed-out': 'made while signed out',
  'earlier-account': 'from an earlier account',
};

export function describeUnclaimed({ from, projects, calculations }: Unclaimed): string {
  const what = projects
    ? formatCount(projects, 'project')
    : calculations
      ? formatCount(calculations, 'calculation')
      : 'Company details';
  return `${what} ${ORIGINS[from]}`;
}

async function erase(work: Unclaimed): Promise<void> {
  const agreed = await confirm({
    title: 'Erase this work?',
    message: `${describeUnclaimed(work)} will be erased from this device. This can’t be undone.`,
    action: 'Erase',
    destructive: true,
  });
  if (agreed) await eraseLogo(await records.erase(work.profileId));
}

/** Work that may be someone else's joins an account only here. */
export async function offerToClaim(work: Unclaimed, email: string): Promise<void> {
  const profile = records.profileId();
  const agreed = await confirm({
    title: 'Is this work yours?',
    message: `On this device: ${describeUnclaimed(work)}. Add it to ${email} only if it is yours. You can also do this later, from Account.`,
    action: 'Add it',
  });
  if (!agreed || records.profileId() !== profile) return;
  await records.claim(work.profileId);
  notify({ message: `Added to ${email}` });
}

/** Projects made while signed out may be another person's, so they can only be declined. */
export async function offerToDiscard(work: Unclaimed): Promise<void> {
  const answer = await pick({
    title: describeUnclaimed(work),
    options: [
      { value: 'decline', label: 'Not mine', detail: 'It stays on this device for its owner', icon: 'close' },
      ...(work.from === 'signed-out'
        ? []
        : [{ value: 'erase', label: 'Erase it', icon: 'trash-outline', destructive: true } as const]),
    ],
  });
  if (answer === 'decline') await records.decline(work.profileId);
  if (answer === 'erase') await erase(work);
}
