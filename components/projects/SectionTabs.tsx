import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touch } from '@/components/ui/Touch';
import { colour, gap, tintedFill } from '@/constants/tokens';
import { vibrate } from '@/stores/app/vibrate';
import type { Section } from '@/stores/projects/section';

const TITLES: Record<Section, string> = { rooms: 'Rooms', order: 'Order', bid: 'Bid' };

type Props = { sections: Section[]; shown: Section; onChoose?: (section: Section) => void; inset?: boolean };

export function SectionTabs({ sections, shown, onChoose, inset }: Props) {
  return (
    <View role="tablist" style={[styles.tabs, inset && styles.inset]}>
      {sections.map((section) => (
        <Touch
          key={section}
          testID={`section-${section}`}
          role="tab"
          label={TITLES[section]}
          aria-selected={section === shown}
          onPress={() => {
            vibrate('choice');
            onChoose?.(section);
          }}
          style={[styles.tab, section === shown && styles.shown]}
        >
          <AppText variant="strong" tint={section === shown ? colour.text : colour.second} centred>
            {TITLES[section]}
          </AppText>
        </Touch>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', backgroundColor: colour.bar },
  inset: { marginHorizontal: gap.lg },
  tab: {
    flexGrow: 1,
    flexBasis: 'auto',
    justifyContent: 'center',
    paddingHorizontal: gap.xs,
    borderBottomWidth: 3,
    borderBottomColor: colour.edge,
  },
  shown: { borderBottomColor: colour.accent, backgroundColor: tintedFill(colour.accent) },
});
