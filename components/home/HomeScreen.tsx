import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { warmUpCalculators } from '@/components/calculator/warm-up';
import { AfterPaint } from '@/components/ui/AfterPaint';
import { Heading } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { EmptyView } from '@/components/ui/EmptyView';
import { Frame } from '@/components/ui/Frame';
import { SearchField } from '@/components/ui/TextField';
import { categoryColour, colour, gap, size } from '@/constants/tokens';
import { FREE_USES } from '@/lib/billing/entitlement';
import { CATEGORIES, searchCalculators } from '@/lib/calculators/catalogue';
import { textScale } from '@/lib/device/text-scale';
import { freeUsesLeft, isPro, openPaywall, useBilling } from '@/stores/account/billing';
import { useFavourites } from '@/stores/app/favourites';
import { runWhenIdle } from '@/stores/app/idle';

import { HomeBar } from './HomeBar';
import { Tile, TILE_MARGIN } from './Tile';

/** As many categories as a phone shows without scrolling. */
const FIRST_GROUPS = 2;

function CreditBadge() {
  const label = useBilling((billing) =>
    isPro(billing) ? 'Pro' : `${freeUsesLeft(billing)} of ${FREE_USES} free left`,
  );
  return <Chip testID="credit-badge" label={label} onPress={openPaywall} />;
}

function useColumns(): number {
  const width = useWindowDimensions().width / textScale();
  return width >= size.desk ? 4 : width >= size.tablet ? 3 : width >= 300 ? 2 : 1;
}

export function HomeScreen() {
  const [query, setQuery] = useState('');
  const favourites = useFavourites((state) => state.types);
  const columns = useColumns();
  // No category has four tiles, so four columns are two categories side by side.
  const abreast = columns === 4;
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
    <View key={title} style={[styles.group, abreast && styles.half]}>
      <Heading tint={tint}>{title}</Heading>
      <View style={styles.grid}>
        {entries.map((item) => (
          <Tile
            key={item.type}
            item={item}
            favourite={favourites.includes(item.type)}
            columns={abreast ? 2 : columns}
          />
        ))}
      </View>
    </View>
  ));
  useEffect(() => runWhenIdle(warmUpCalculators()), []);

  return (
    <Frame title="Home" bar={<HomeBar />}>
      <View style={styles.top}>
        <View style={[styles.search, { flexBasis: 136 * textScale() }]}>
          <SearchField testID="home-search" label="Search" value={query} onChangeText={setQuery} />
        </View>
        <CreditBadge />
      </View>
      <View style={styles.grid}>
        {sections.slice(0, FIRST_GROUPS)}
        <AfterPaint>{sections.slice(FIRST_GROUPS)}</AfterPaint>
      </View>
      {!groups.length && (
        <EmptyView
          icon="search-outline"
          headline="No calculator matches"
          hint="Try the material or the job, such as drywall, slab or diagonal."
          action={{ label: 'Show all', onPress: () => setQuery('') }}
        />
      )}
    </Frame>
  );
}

const styles = StyleSheet.create({
  top: { flexDirection: 'row', flexWrap: 'wrap', gap: gap.sm },
  search: { flexGrow: 1, flexShrink: 1 },
  group: { width: '100%', gap: gap.sm, padding: TILE_MARGIN, marginTop: gap.xs },
  half: { width: '50%' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -TILE_MARGIN },
});
