import { memo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SignedOutNotice } from '@/components/account/SignedOutNotice';
import { warmUpCalculators } from '@/components/calculator/warm-up';
import { AfterPaint } from '@/components/ui/AfterPaint';
import { Heading } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { EmptyView } from '@/components/ui/EmptyView';
import { Frame } from '@/components/ui/Frame';
import { SearchField } from '@/components/ui/TextField';
import { useWhileInFront } from '@/components/ui/use-while-in-front';
import { categoryColour, colour, gap, size } from '@/constants/tokens';
import { FREE_USES } from '@/lib/billing/entitlement';
import { CATEGORIES } from '@/lib/calculators/catalogue';
import { searchCalculators } from '@/lib/calculators/search';
import { textScale } from '@/lib/device/text-scale';
import { freeUsesLeft, isPro, openPaywall, useBilling } from '@/stores/account/billing';
import { useFavourites } from '@/stores/app/favourites';

import { HomeBar } from './HomeBar';
import { JobsInHand } from './JobsInHand';
import { Tile, type TileShape } from './Tile';

/** These are drawn first, and the rest a moment later. */
const FIRST_GROUPS = 2;
const TILES_ACROSS = 3;
/** In points at the normal text size: any narrower, and three titles don't fit across. */
const NARROWEST_GRID = 335;

const CreditBadge = memo(function CreditBadge() {
  const label = useBilling((billing) =>
    isPro(billing) ? 'Pro' : `${freeUsesLeft(billing)} of ${FREE_USES} free left`,
  );
  return <Chip testID="credit-badge" label={label} onPress={openPaywall} />;
});

/** A tile that would be left alone in its row takes the whole row, so the grid has no holes. */
function shapeOf(at: number, count: number, width: number): TileShape {
  const alone = at === count - 1 && at % TILES_ACROSS === 0;
  if (alone || width < NARROWEST_GRID) return 'bar';
  return width >= size.tablet ? 'large' : 'small';
}

function Calculators() {
  const [query, setQuery] = useState('');
  const favourites = useFavourites((state) => state.types);
  const width = useWindowDimensions().width / textScale();
  const found = searchCalculators(query);
  const groups = [
    {
      title: 'Favorites',
      tint: colour.accent,
      entries: found.filter(({ type }) => favourites.includes(type)),
    },
    ...CATEGORIES.map((title) => ({
      title,
      tint: categoryColour[title],
      entries: found.filter(({ type, category }) => category === title && !favourites.includes(type)),
    })),
  ].filter(({ entries }) => entries.length);
  const sections = groups.map(({ title, tint, entries }) => (
    <View key={title} style={styles.group}>
      <Heading tint={tint}>{title}</Heading>
      <View style={styles.grid}>
        {entries.map((item, at) => (
          <Tile
            key={item.type}
            item={item}
            favourite={favourites.includes(item.type)}
            shape={shapeOf(at, entries.length, width)}
            roomForIcon={width >= 240}
          />
        ))}
      </View>
    </View>
  ));

  return (
    <>
      <View style={styles.top}>
        <View style={[styles.search, { flexBasis: 136 * textScale() }]}>
          <SearchField testID="home-search" label="Search" value={query} onChangeText={setQuery} />
        </View>
        <CreditBadge />
      </View>
      <SignedOutNotice />
      {query === '' && <JobsInHand />}
      {sections.slice(0, FIRST_GROUPS)}
      <AfterPaint>{sections.slice(FIRST_GROUPS)}</AfterPaint>
      {!groups.length && (
        <EmptyView
          icon="search-outline"
          headline="No calculator matches"
          hint="Try the material or the job, such as drywall, slab or diagonal."
          action={{ label: 'Show all', onPress: () => setQuery('') }}
        />
      )}
    </>
  );
}

export function HomeScreen() {
  useWhileInFront(warmUpCalculators);
  return (
    <Frame title="Home" bar={<HomeBar />}>
      <Calculators />
    </Frame>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', flexWrap: 'wrap', gap: gap.sm },
  search: { flexGrow: 1, flexShrink: 1 },
  group: { gap: gap.xs + 2 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: gap.sm },
});
