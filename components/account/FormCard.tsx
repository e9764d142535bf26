import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { type IconName, IconSquare } from '@/components/ui/Icon';
import { colour, gap } from '@/constants/tokens';

import type { AccountForm } from './use-form';

type Props = {
  icon: IconName;
  headline: string;
  hint: string;
  form: AccountForm;
  action: string;
  /** Other ways forward, under the card. */
  alternatives?: ReactNode;
  children: ReactNode;
};

/** The layout that the sign-in, registration and reset forms share. */
export function FormCard({ icon, headline, hint, form, action, alternatives, children }: Props) {
  return (
    <View style={styles.column}>
      <View style={styles.intro}>
        <IconSquare name={icon} tint={colour.accent} size={56} />
        <AppText variant="figure" role="heading" aria-level={2} centred style={styles.words}>
          {headline}
        </AppText>
        <AppText centred style={styles.words}>
          {hint}
        </AppText>
      </View>
      <Card style={styles.card}>
        {children}
        {form.failure && <Callout tone="error" message={form.failure} testID="account-failure" />}
        <Button
          look="filled"
          large
          label={action}
          busy={form.busy}
          onPress={form.submit}
          testID="account-submit"
        />
      </Card>
      {alternatives}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: 440, alignSelf: 'center', gap: gap.md },
  intro: { alignItems: 'center', gap: gap.sm, paddingVertical: gap.sm },
  words: { alignSelf: 'stretch' },
  card: { gap: gap.lg },
});
