import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Heading } from '@/components/ui/Card';
import { colour, gap } from '@/constants/tokens';

/** A heading over a card, with a line between its children. */
export function SettingsGroup({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.group}>
      <Heading>{title}</Heading>
      <Card>
        {Children.map(children, (child, at) => (
          <View style={[styles.setting, at > 0 && styles.ruled]}>{child}</View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: gap.sm, marginBottom: gap.md },
  setting: { gap: gap.sm },
  ruled: { paddingTop: gap.md, borderTopWidth: 1, borderTopColor: colour.edge },
});
