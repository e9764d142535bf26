import { formatCount } from '@/lib/measure/format';
import type { Unclaimed } from '@/lib/records/ownership';
import { dismissNotice, notify } from '@/stores/app/notice';
import { switchProfileStorage } from '@/stores/app/profile-storage';
import { confirm } from '@/stores/app/prompts';
import { useTypedLabels } from '@/stores/calculator/editing';
import { useDestination } from '@/stores/projects/destination';
import { records } from '@/stores/projects/records';

/** Nothing that the last account typed or was offered stays on show for the next. */
function forgetLastProfile(): void {
  switchProfileStorage();
  useTypedLabels.setState(useTypedLabels.getInitialState(), true);
  useDestination.setState(useDestination.getInitialState(), true);
  dismissNotice();
}

export const watchProfile = () => records.subscribe(({ cause }) => cause === 'switch' && forgetLastProfile());

export function describeUnclaimed({ email, projects, calculations }: Unclaimed): string {
  const what = projects
    ? formatCount(projects, 'project')
    : calculations
      ? formatCount(calculations, 'calculation')
      : 'Company details';
  return `${what} from ${email ? `the deleted account ${email}` : 'an earlier account'}`;
}

/** Work that has belonged to one account joins another only here. */
export async function offerToClaim(work: Unclaimed, email: string): Promise<void> {
  const profile = records.profileId();
  const agreed = await confirm({
    title: 'Add this work to your account?',
    message: `On this device: ${describeUnclaimed(work)}. Add it to ${email} only if it is yours. You can also do this later, from Account.`,
    action: 'Add it',
  });
  if (!agreed || records.profileId() !== profile) return;
  await records.claim(work.profileId);
  notify({ message: `Added to ${email}` });
}
