import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card, ValueRow } from '@/components/ui/Card';
import type { Section } from '@/lib/calculation/calculation';

type Props = Section & { words?: string; testID?: string; children?: ReactNode };

export function SectionCard({ title, words, rows, testID, children }: Props) {
  return (
    <Card title={title} testID={testID}>
      {words !== undefined && <AppText>{words}</AppText>}
      {rows.map((row) => (
        <ValueRow key={row.label} {...row} />
      ))}
      {children}
    </Card>
  );
}
