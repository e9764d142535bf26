import { FlatList, Platform, type FlatListProps } from 'react-native';

import { columnStyle } from '@/components/ui/Scroller';

export const FIRST_CARDS = 6;

/** A virtualised column of cards. It draws one screenful first, so that a long list opens as fast as a short one. */
export function CardList<Item>(props: FlatListProps<Item>) {
  return (
    <FlatList
      initialNumToRender={FIRST_CARDS}
      windowSize={5}
      // A browser measures a screen behind another as empty, and the list would then drop the rows in sight.
      disableVirtualization={Platform.OS === 'web'}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={columnStyle}
      {...props}
    />
  );
}
