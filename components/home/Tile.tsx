import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AfterPaint } from '@/components/ui/AfterPaint';
import { AppText } from '@/components/ui/AppText';
import { Icon, IconSquare } from '@/components/ui/Icon';
import { Touch } from '@/components/ui/Touch';
import { categoryColour, colour, corner, gap, size } from '@/constants/tokens';
import type { CatalogueItem } from '@/lib/calculators/catalogue';
import { toggleFavourite } from '@/stores/app/favourites';
import { goToCalculator } from '@/stores/app/navigation';
import { vibrate } from '@/stores/app/vibrate';

/** A `small` tile has no room to say what it does. A `bar` has its row to itself. */
export type TileShape = 'small' | 'large' | 'bar';

type Props = { item: CatalogueItem; favourite: boolean; shape: TileShape; roomForIcon: boolean };

function Star({ item: { type, title, category }, favourite }: Pick<Props, 'item' | 'favourite'>) {
  const tint = categoryColour[category];
  function star() {
    vibrate('choice');
    toggleFavourite(type);
  }
  return (
    <Touch
      testID={`favourite-${type}`}
      role="checkbox"
      aria-checked={favourite}
      label={`Favorite: ${title}`}
      onPress={star}
      style={styles.star}
    >
      <Icon name={favourite ? 'star' : 'star-outline'} size={18} tint={favourite ? tint : colour.muted} />
    </Touch>
  );
}

export const Tile = memo(function Tile({ item, favourite, shape, roomForIcon }: Props) {
  const { type, title, blurb, icon, category } = item;
  const tint = categoryColour[category];
  return (
    <View style={shape === 'bar' ? styles.wholeRow : styles.thirdOfRow}>
      <Touch
        testID={`tile-${type}`}
        label={`${title}: ${blurb}`}
        onPress={() => goToCalculator(type)}
        style={[styles.tile, styles[shape]]}
      >
        {roomForIcon && <IconSquare name={icon} tint={tint} size={shape === 'small' ? 38 : 44} />}
        {shape === 'small' ? (
          <AppText variant="strong">{title}</AppText>
        ) : (
          <View style={styles.words}>
            <AppText variant={shape === 'large' ? 'title' : 'strong'}>{title}</AppText>
            <AppText variant="small">{blurb}</AppText>
          </View>
        )}
      </Touch>
      <AfterPaint>
        <Star item={item} favourite={favourite} />
      </AfterPaint>
    </View>
  );
});

const styles = StyleSheet.create({
  wholeRow: { width: '100%' },
  // Three fit a row, and two grow to fill one.
  thirdOfRow: { flexBasis: '26%', flexGrow: 1 },
  tile: {
    flexGrow: 1,
    borderRadius: corner.tile,
    borderWidth: 1,
    borderColor: colour.edge,
    backgroundColor: colour.card,
  },
  // As high as a title of two lines needs, so that every row matches.
  small: { minHeight: 106, gap: gap.xs + 2, padding: gap.sm + 2, paddingRight: gap.xs },
  large: { gap: gap.sm, padding: gap.md },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.md,
    padding: gap.sm + 2,
    paddingRight: size.target,
  },
  words: { flexShrink: 1 },
  star: { position: 'absolute', top: 0, right: 0, alignItems: 'center', justifyContent: 'center' },
});
