import { FlatList, type FlatListProps } from 'react-native';

import { columnStyle } from '@/components/ui/Scroller';

/** A virtualised column of cards. It draws one screenful first, so that a long list opens as fast as a short one. */
export function CardList<Item>(props: FlatListProps<Item>) {
  return (
    <FlatList
      initialNumToRender={8}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={columnStyle}
      {...props}
    />
  );
}
