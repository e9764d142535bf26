import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { DrawingsButton } from '@/components/job/DrawingsScreen';
import { useJob } from '@/components/job/use-job';
import { ChooseLines } from '@/components/order/ChooseLines';
import { useOrderToPrint } from '@/components/order/use-next-order';
import { Button, IconButton } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { ChipChoice } from '@/components/ui/Chip';
import { Frame } from '@/components/ui/Frame';
import { Spinner } from '@/components/ui/Spinner';
import { Toggle } from '@/components/ui/Toggle';
import { useIsCramped } from '@/components/ui/use-cramped';
import { useSubmit } from '@/components/ui/use-submit';
import { useWorkedOut } from '@/components/ui/use-worked-out';
import { corner, gap, size } from '@/constants/tokens';
import { sharePdf } from '@/lib/device/print';
import { missingFromBid } from '@/lib/projects/bid';
import type { Job } from '@/lib/projects/job/job';
import type { Project } from '@/lib/projects/project';
import { clientCopy } from '@/lib/report/client-copy';
import { forTheCrew } from '@/lib/report/for-the-crew';
import { reportHtml, reportName, type Reader } from '@/lib/report/template';
import { goTo } from '@/stores/app/navigation';
import { ticksOf } from '@/stores/calculator/stored-ticks';
import { useBranding, useLogo } from '@/stores/projects/branding';
import { useDrawnRooms } from '@/stores/projects/drawn-rooms';

import { DocumentView } from './DocumentView';

export const TITLE = 'PDF preview';

const explain = (failure: unknown) =>
  `The PDF couldn't be shared: ${failure instanceof Error ? failure.message : 'try again.'}`;

const openSettings = () => goTo('/settings');

const READERS = [
  { value: 'file', label: 'File' },
  { value: 'client', label: 'Client' },
  { value: 'supplier', label: 'Supplier' },
  { value: 'crew', label: 'Crew' },
] as const;

/** What the user should know or choose before this reader gets the document. */
function ForReader({ job, reader }: { job: Job; reader: Reader }) {
  if (reader.for === 'supplier') return <ChooseLines job={job} order={reader.order} />;
  if (reader.for === 'crew') return <DrawingsButton project={job.project} />;
  const missing = reader.for === 'client' && reader.copy.paper.price === null && missingFromBid(job.bid);
  return missing ? (
    <Callout
      testID="pdf-unpriced"
      tone="warning"
      message={`${missing} It prints without a price until that is settled in Bid.`}
    />
  ) : null;
}

/** The crew's document may draw every wall, so it is made between taps, and is undefined until then. */
function useReader(
  job: Job | undefined,
  drawn: ReadonlySet<string>,
  withPrices: boolean,
): Reader | undefined {
  const params = useLocalSearchParams<{ for?: string; paper?: string; supplier?: string; order?: string }>();
  const { paper } = params;
  const branding = useBranding();
  const wanted = READERS.find(({ value }) => value === params.for)?.value ?? 'file';
  const work = useCallback(
    async (isWanted: () => boolean) => (job ? forTheCrew(job, { ticksOf, drawn, wanted: isWanted }) : null),
    [job, drawn],
  );
  const pages = useWorkedOut(wanted === 'crew' ? work : null);
  const order = useOrderToPrint(wanted === 'supplier' ? job : undefined, params);
  return useMemo(() => {
    if (wanted === 'crew') return pages && { for: wanted, pages };
    if (wanted === 'client') return job && { for: wanted, copy: clientCopy(job, branding, paper) };
    if (wanted === 'supplier') return order && { for: wanted, order };
    return { for: wanted, withPrices };
  }, [wanted, pages, job, branding, paper, withPrices, order]);
}

export function ReportPreview({ project }: { project: Project }) {
  const { companyName: name, companyPhone: phone, logoHash } = useBranding();
  const [date] = useState(() => new Date());
  // Off at every opening, so that costs never leave the office by oversight.
  const [withPrices, setWithPrices] = useState(false);
  const { submit, busy, failure } = useSubmit({ explain });
  const cramped = useIsCramped();
  const job = useJob(project);
  const reader = useReader(job, useDrawnRooms(project), withPrices);
  const logo = useLogo(reader?.for === 'client' ? reader.copy.paper.from.logoHash : logoHash);

  const html = useMemo(
    () =>
      job &&
      reader &&
      logo !== undefined &&
      reportHtml({ project: job.project, company: { name, phone, logo }, date, reader }),
    [job, name, phone, logo, date, reader],
  );

  const share = () => html && reader && submit(() => sharePdf(reportName({ project, date, reader }), html));

  const choices = (
    <>
      {job && reader && <ForReader job={job} reader={reader} />}
      {reader?.for === 'file' && job && job.bid.price !== null && (
        <Toggle label="Show prices" value={withPrices} onChange={setWithPrices} testID="pdf-prices" />
      )}
    </>
  );
  const footer = (
    <>
      {failure ? <Callout tone="error" message={failure} testID="pdf-error" /> : null}
      {!cramped && choices}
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
    <Frame title={TITLE} action={action} footer={footer} scroll={cramped}>
      <View style={cramped ? styles.scrolled : styles.column}>
        <ChipChoice
          testID="pdf-for"
          label="Who it is for"
          options={READERS}
          value={reader?.for ?? 'crew'}
          onChange={(value) => router.setParams({ for: value })}
        />
        {!name && !logoHash && <Button icon="add" label="Add your company" onPress={openSettings} />}
        {cramped && choices}
        <View style={[styles.sheet, cramped ? styles.short : styles.filling]}>
          {html ? <DocumentView html={html} /> : <Spinner label="Making the document" />}
        </View>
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
  scrolled: { gap: gap.sm },
  sheet: { borderRadius: corner.small, overflow: 'hidden' },
  filling: { flex: 1 },
  short: { height: 240 },
});
