import { dismissNotice } from '@/stores/app/notice';
import { switchProfileStorage } from '@/stores/app/profile-storage';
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
