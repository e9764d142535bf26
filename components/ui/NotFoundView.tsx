import { router } from 'expo-router';

import { EmptyView } from './EmptyView';
import { Frame } from './Frame';

export function NotFoundView() {
  return (
    <Frame title="Not found">
      <EmptyView
        icon="help-outline"
        headline="There is nothing at this link"
        hint="Check the link, or pick a calculator from Home."
        action={{ label: 'Go to Home', icon: 'home-outline', onPress: () => router.dismissTo('/') }}
      />
    </Frame>
  );
}
