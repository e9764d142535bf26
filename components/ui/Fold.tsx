import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colour, corner, gap } from '@/constants/tokens';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touch } from './Touch';

type Props = {
  title: string;
  /** What is inside, shown while it is closed. */
  summary?: string;
  startOpen?: boolean;
  /** Opens it whenever this turns true, as when an error appears inside. */
  demandsOpen?: boolean;
  /** A row inside a card rather than a card of its own. */
  inset?: boolean;
  testID?: string;
  children: ReactNode;
};

/** Keeps what is rarely needed out of the way. Its children are not rendered while it is closed. */
export function Fold({
  title,
  summary,
  startOpen = false,
  demandsOpen = false,
  inset,
  testID,
  children,
}: Props) {
  const [open, setOpen] = useState(startOpen || demandsOpen);
  const [demanded, setDemanded] = useState(demandsOpen);
  if (demanded !== demandsOpen) {
    setDemanded(demandsOpen);
    if (demandsOpen) setOpen(true);
  }
  const note = open ? undefined : summary;
  return (
    <View style={inset ? styles.inset : styles.card}>
      <Touch
        label={note ? `${title}: ${note}` : title}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        testID={testID}
        style={styles.head}
      >
        <View style={styles.words}>
          <AppText variant="strong">{title}</AppText>
          {note ? <AppText variant="small">{note}</AppText> : null}
        </View>
        <Icon name={open ? 'chevron-up' : 'chevron-down'} size={20} tint={colour.muted} />
      </Touch>
      {open && <View style={[styles.body, !inset && styles.cardBody]}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingHorizontal: gap.lg,
    borderRadius: corner.tile,
    borderWidth: 1,
    borderColor: colour.edge,
    backgroundColor: colour.card,
  },
  inset: { borderTopWidth: 1, borderTopColor: colour.edge },
  head: { flexDirection: 'row', alignItems: 'center', gap: gap.sm, paddingVertical: gap.sm },
  words: { flex: 1 },
  body: { gap: gap.md, paddingTop: gap.xs },
  cardBody: { paddingBottom: gap.lg },
});
