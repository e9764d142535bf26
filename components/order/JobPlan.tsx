import { useState } from 'react';

import { YardLengths } from '@/components/drywall/YardLengths';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { ChipChoice } from '@/components/ui/Chip';
import { Fold } from '@/components/ui/Fold';
import { Labelled } from '@/components/ui/Labelled';
import { useSubmit } from '@/components/ui/use-submit';
import { readStock, sizesText } from '@/lib/calculators/drywall/stock';
import { ExplainedError } from '@/lib/failure';
import { formatAmount, formatCount } from '@/lib/measure/format';
import { isSettled } from '@/lib/projects/job/catch-up';
import type { Job } from '@/lib/projects/job/job';
import { nameSome } from '@/lib/projects/order-notes';
import { hasPlan, isInOrder, type Project } from '@/lib/projects/project';
import { requirePro } from '@/stores/account/billing';
import { attempt } from '@/stores/app/failures';
import { recordCoverage, yardStock } from '@/stores/calculator/coverage-record';
import { ticksOf } from '@/stores/calculator/stored-ticks';
import { planWholeJob } from '@/stores/projects/catch-up';
import { operations } from '@/stores/projects/library';
import { useRecords } from '@/stores/projects/records';

const sparesText = (every: number) => (every ? `1 in ${every}` : 'None');
const SPARES = [0, 40, 20, 10].map((value) => ({ value, label: sparesText(value) }));

function checked(stock: string): string {
  if (!readStock(stock).sizes.length)
    throw new ExplainedError('Check at least one length that the yard carries.');
  return stock;
}

export function OrderGrew({ project: { id, orderGrew } }: { project: Project }) {
  if (!orderGrew) return null;
  const { from, to } = orderGrew;
  const more = formatAmount(to.squareFeet - from.squareFeet);
  return (
    <Callout
      testID="order-grew"
      tone="note"
      message={`This order has grown by ${more} sq ft of board, from ${from.sheets} sheets to ${to.sheets}. Each room is now planned on its own, so that a crew that hangs by eye does not run short.`}
    >
      <Button testID="order-grew-seen" label="Got it" onPress={() => operations.forgetGrowth(id)} />
    </Callout>
  );
}

/** Puts the job's rooms in the yard's lengths, and keeps them there. */
export function JobPlan({ job: { project, board } }: { job: Job }) {
  const { id, lengths, spareEvery } = project;
  const yard = useRecords(yardStock);
  /** The lengths just tapped, while the rooms are being worked again in them. */
  const [tapped, setTapped] = useState<string>();
  const { submit, busy, failure } = useSubmit();
  const rooms = project.calculations.filter(isInOrder).filter(hasPlan);
  if (!lengths && rooms.length < 2) return null;
  const stock = tapped ?? (lengths || yard);
  const settled = rooms.filter((saved) => isSettled(project, saved, ticksOf(saved.id)));
  const own = rooms.filter((saved) => saved.ownLengths && !settled.includes(saved));

  async function chooseStock(next: string) {
    if (!lengths) return recordCoverage({ stock: next });
    if (!requirePro()) return;
    setTapped(checked(next));
    await Promise.all([recordCoverage({ stock: next }), planWholeJob(id, next)]).finally(() =>
      setTapped((latest) => (latest === next ? undefined : latest)),
    );
  }

  return (
    <>
      {failure ? <Callout tone="error" message={failure} /> : null}
      {lengths ? (
        <AppText testID="job-plan">
          {`${formatCount(rooms.length, 'room')} planned, with ${formatCount(board.buttJoints, 'butt joint')}. Rooms that you add take the same lengths.`}
          {own.length > 0 &&
            ` ${nameSome(own)} ${own.length > 1 ? 'keep their' : 'keeps its'} own sheet size.`}
          {settled.length > 0 &&
            ` Other lengths won't change the ${formatCount(settled.length, 'room')} already ordered or hung.`}
        </AppText>
      ) : (
        <Button
          testID="plan-job"
          icon="git-merge-outline"
          label="Plan the whole job"
          busy={busy}
          onPress={() => requirePro() && submit(() => planWholeJob(id, checked(stock)))}
        />
      )}
      <Fold
        inset
        testID="plan-options"
        title="Board lengths and spares"
        summary={`${sizesText(readStock(stock).sizes) || 'No lengths'} · Spares: ${sparesText(spareEvery).toLowerCase()}`}
      >
        <YardLengths stock={stock} onChange={(next) => attempt(() => chooseStock(next))} />
        <Labelled label="Spare sheets of each length">
          <ChipChoice
            testID="spares"
            label="Spare sheets"
            options={SPARES}
            value={spareEvery}
            onChange={(every) => requirePro() && attempt(() => operations.setSpares(id, every))}
          />
        </Labelled>
        {lengths ? (
          <Button
            testID="drop-plan"
            look="plain"
            label="Order room by room"
            busy={busy}
            onPress={() => requirePro() && submit(() => planWholeJob(id, ''))}
          />
        ) : null}
      </Fold>
    </>
  );
}
