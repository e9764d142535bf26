import { useMemo, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Button, IconButton } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Frame } from '@/components/ui/Frame';
import { Toggle } from '@/components/ui/Toggle';
import { useSubmit } from '@/components/ui/use-submit';
import { corner, gap, size } from '@/constants/tokens';
import { sharePdf } from '@/lib/device/print';
import { orderFor } from '@/lib/projects/order';
import type { Project } from '@/lib/projects/project';
import { reportHtml, reportName } from '@/lib/report/template';
import { goTo } from '@/stores/app/navigation';
import { useBranding, useLogo } from '@/stores/projects/branding';

import { DocumentView } from './DocumentView';

export const TITLE = 'PDF preview';

const explain = (failure: unknown) =>
  `The PDF couldn't be shared: ${failure instanceof Error ? failure.message : 'try again.'}`;

const openSettings = () => goTo('/settings');

export function ReportPreview({ project }: { project: Project }) {
  const { companyName: name, companyPhone: phone, logoHash } = useBranding();
  const logo = useLogo(logoHash);
  const [date] = useState(() => new Date());
  // Off at every opening, so that prices never reach a supplier by oversight.
  const [withPrices, setWithPrices] = useState(false);
  const { submit, busy, failure } = useSubmit({ explain });

  const priced = useMemo(() => orderFor(project).cost !== null, [project]);
  const html = useMemo(
    () => logo !== undefined && reportHtml({ project, company: { name, phone, logo }, date, withPrices }),
    [project, name, phone, logo, date, withPrices],
  );

  const share = () => html && submit(() => sharePdf(reportName({ project, date }), html));

  const footer = (
    <>
      {failure ? <Callout tone="error" message={failure} testID="pdf-error" /> : null}
      {priced && (
        <Toggle label="Show prices" value={withPrices} onChange={setWithPrices} testID="pdf-prices" />
      )}
      <Button
        large
        look="filled"
        icon="share-outline"
        label="Share"
        caption={Platform.OS === 'web' ? 'print or save' : undefined}
        busy={busy || !html}
        onPress={share}
        testID="pdf-share"
      />
    </>
  );
  const action = <IconButton icon="business-outline" label="Company details" onPress={openSettings} />;

  return (
    <Frame title={TITLE} action={action} footer={footer} scroll={false}>
      <View style={styles.column}>
        {!name && !logoHash && <Button icon="add" label="Add your company" onPress={openSettings} />}
        <View style={styles.sheet}>{html ? <DocumentView html={html} /> : null}</View>
      </View>
    </Frame>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    width: '100%',
    maxWidth: size.content,
    alignSelf: 'center',
    gap: gap.sm,
    padding: gap.sm,
  },
  sheet: { flex: 1, borderRadius: corner.small, overflow: 'hidden' },
});
