import { useMemo, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { Button, IconButton } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Frame } from '@/components/ui/Frame';
import { Toggle } from '@/components/ui/Toggle';
import { corner, gap, size } from '@/constants/tokens';
import { sharePdf } from '@/lib/device/print';
import { orderFor } from '@/lib/projects/order';
import type { Project } from '@/lib/projects/project';
import { reportHtml, reportName } from '@/lib/report/template';
import { useBranding, useLogo } from '@/stores/projects/branding';
import { goTo } from '@/stores/app/navigation';

import { DocumentView } from './DocumentView';

export const TITLE = 'PDF preview';

const openSettings = () => goTo('/settings');

export function ReportPreview({ project }: { project: Project }) {
  const { companyName: name, companyPhone: phone, logoHash } = useBranding();
  const logo = useLogo(logoHash);
  const [date] = useState(() => new Date());
  // Off at every opening, so that prices never reach a supplier by oversight.
  const [withPrices, setWithPrices] = useState(false);
  const [sharing, setSharing] = useState(false);
  const [failure, setFailure] = useState<string>();

  const priced = useMemo(() => orderFor(project).cost !== null, [project]);
  const html = useMemo(
    () => logo !== undefined && reportHtml({ project, company: { name, phone, logo }, date, withPrices }),
    [project, name, phone, logo, date, withPrices],
  );

  async function share() {
    if (!html) return;
    setSharing(true);
    setFailure(undefined);
    await sharePdf(reportName({ project, date }), html).catch((cause: Error) =>
      setFailure(`The PDF couldn't be shared: ${cause.message}`),
    );
    setSharing(false);
  }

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
        busy={sharing || !html}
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
