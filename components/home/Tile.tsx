import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, IconSquare } from '@/components/ui/Icon';
import { Touch } from '@/components/ui/Touch';
import { categoryColour, colour, corner, gap } from '@/constants/tokens';
import type { CatalogueItem } from '@/lib/calculators/catalogue';
import { toggleFavourite } from '@/stores/app/favourites';
import { goToCalculator } from '@/stores/app/navigation';
import { vibrate } from '@/stores/app/vibrate';

type Props = { item: CatalogueItem; favourite: boolean; columns: number };

export const Tile = memo(function Tile({
  item: { type, title, blurb, icon, category },
  favourite,
  columns,
}: Props) {
  const tint = categoryColour[category];
  function star() {
    vibrate('choice');
    toggleFavourite(type);
  }
  return (
    <View style={[styles.cell, { width: `${100 / columns}%` }]}>
      <Touch
        testID={`tile-${type}`}
        label={`${title}: ${blurb}`}
        onPress={() => goToCalculator(type)}
        style={styles.tile}
      >
        <IconSquare name={icon} tint={tint} />
        <AppText variant="title" style={styles.title}>
          {title}
        </AppText>
        <AppText variant="small">{blurb}</AppText>
      </Touch>
      <Touch
        testID={`favourite-${type}`}
        role="checkbox"
        aria-checked={favourite}
        label={`Favorite: ${title}`}
        onPress={star}
        style={styles.star}
      >
        <Icon name={favourite ? 'star' : 'star-outline'} size={20} tint={favourite ? tint : colour.muted} />
      </Touch>
    </View>
  );
});

/** Half the gap between tiles, which the grid takes back at its edges. */
export const TILE_MARGIN = gap.md / 2;

const styles = StyleSheet.create({
  cell: { padding: TILE_MARGIN },
  tile: {
    flexGrow: 1,
    gap: 2,
    padding: gap.md,
    borderRadius: corner.tile,
    borderWidth: 1,
    borderColor: colour.edge,
    backgroundColor: colour.card,
  },
  title: { marginTop: gap.sm },
  star: {
    position: 'absolute',
    top: TILE_MARGIN,
    right: TILE_MARGIN,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
