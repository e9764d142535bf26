import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colour, corner, gap } from '@/constants/tokens';
import { goBack } from '@/stores/app/navigation';

import { AppText } from './AppText';
import { ButtonRow } from './Button';
import { Overlay } from './Overlay';

type Props = {
  title: string;
  buttons: ReactNode;
  tapOutsideCloses?: boolean;
  onClose?: () => void;
  testID?: string;
  children: ReactNode;
};

/** A centred card, for a route under app/(modals). */
export function Dialog({ title, buttons, tapOutsideCloses, onClose = goBack, testID, children }: Props) {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const sides = { paddingLeft: left + gap.lg, paddingRight: right + gap.lg };
  return (
    <Overlay
      title={title}
      tapOutsideCloses={tapOutsideCloses}
      onClose={onClose}
      style={[styles.stage, sides]}
    >
      <View testID={testID} style={[styles.card, { marginTop: top, marginBottom: bottom }]}>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
          <AppText variant="title" role="heading" aria-level={1}>
            {title}
          </AppText>
          {children}
          <ButtonRow>{buttons}</ButtonRow>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  stage: { alignItems: 'center', justifyContent: 'center', paddingVertical: gap.lg },
  card: {
    width: '100%',
    maxWidth: 440,
    flexShrink: 1,
    borderRadius: corner.panel,
    borderWidth: 1,
    borderColor: colour.edge,
    backgroundColor: colour.card,
  },
  body: { gap: gap.lg, padding: gap.xl },
});
