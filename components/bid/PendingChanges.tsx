import { useCallback, useState } from 'react';
import { View } from 'react-native';

import { TickRow } from '@/components/job/TickRow';
import { MoneyRow } from '@/components/projects/MoneyRows';
import { AppText } from '@/components/ui/AppText';
import { Button, ButtonRow } from '@/components/ui/Button';
import { Callout } from '@/components/ui/Callout';
import { Card } from '@/components/ui/Card';
import { Fold } from '@/components/ui/Fold';
import { ShowMore } from '@/components/ui/ShowMore';
import { Spinner } from '@/components/ui/Spinner';
import { useSubmit } from '@/components/ui/use-submit';
import { useWorkedOut } from '@/components/ui/use-worked-out';
import type { Agreement } from '@/lib/projects/agreement/agreement';
import { asAgreed } from '@/lib/projects/agreement/as-agreed';
import { basisOf, workingOf } from '@/lib/projects/agreement/change-order';
import { priceChanges } from '@/lib/projects/agreement/change-price';
import { areAll, pendingChanges, type PendingChange } from '@/lib/projects/agreement/pending';
import { describeChange } from '@/lib/projects/agreement/scope';
import type { Project } from '@/lib/projects/project';
import { hashOf } from '@/lib/same-data';
import { requirePro } from '@/stores/account/billing';
import { makeChangeOrder, takeAsOwnCost } from '@/stores/projects/agreement';
import { operations } from '@/stores/projects/library';
import { askForPrice } from '@/stores/projects/prices';

import { GapsNote } from './GapsNote';
import { WorkingRows } from './WorkingRows';

type Props = { project: Project; agreement: Agreement };

/** The price of the checked changes, and the two ways to settle them. */
function Settle({ project, agreement, changes, typed, onType }: Props & SettleProps) {
  const { submit, busy, failure } = useSubmit();
  const basis = basisOf(project, agreement);
  const priced = priceChanges(changes, basis);
  const gaps = typed === null ? priced.gaps : [];
  const isCredit = priced.gaps.length ? areAll('less', changes) : priced.price < 0;
  const typeOver = () =>
    askForPrice(
      isCredit ? 'Credit to the client, $' : 'Price of this change, $',
      typed && Math.abs(typed),
      (cents) => onType(cents && (isCredit ? -cents : cents)),
    );
  return (
    <>
      <View>
        <MoneyRow
          testID="change-price"
          label={typed === null ? 'At the agreed prices' : 'Your own price'}
          detail="Tap to type a price."
          cents={gaps.length ? null : (typed ?? priced.price)}
          unset="No price yet"
          onPress={typeOver}
        />
        <Fold inset testID="change-working" title="How it is worked">
          <WorkingRows rows={workingOf(priced, basis, typed)} />
          <AppText variant="small">Board is counted in the lengths that were bid, with no spares.</AppText>
        </Fold>
      </View>
      <GapsNote agreed project={project} gaps={gaps} outcome="It can't go to a client yet." />
      {failure && <Callout tone="error" message={failure} />}
      <ButtonRow>
        <Button
          testID="make-change-order"
          look="filled"
          label={`Make change order ${operations.nextNumber('changeOrder', project)}`}
          grow
          disabled={busy || gaps.length > 0}
          onPress={() => requirePro() && submit(() => makeChangeOrder(project, agreement, changes, typed))}
        />
        <Button
          testID="own-cost"
          label="My own cost"
          grow
          disabled={busy}
          onPress={() => requirePro() && submit(() => takeAsOwnCost(project, agreement, changes))}
        />
      </ButtonRow>
    </>
  );
}

type SettleProps = { changes: PendingChange[]; typed: number | null; onType: (cents: number | null) => void };

function ChangeList({ project, agreement }: Props) {
  const [unchecked, setUnchecked] = useState<readonly string[]>([]);
  const [typed, setTyped] = useState<{ of: string; cents: number | null }>();
  const worked = useWorkedOut(useCallback((wanted: () => boolean) => asAgreed(project, wanted), [project]));
  const isChecked = ({ id }: PendingChange) => !unchecked.includes(id);
  const listed = pendingChanges(project);
  // A typed price is for just the changes that it was typed for.
  const checked = hashOf(listed.filter(isChecked).map((change) => [change.id, describeChange(change)]));
  const toggle = (id: string) =>
    setUnchecked((ids) => (ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id]));
  return (
    <Card testID="pending-changes" title="Not yet agreed">
      <View>
        <ShowMore items={listed} step={20} noun="changes">
          {(change) => {
            const { title, floor, size, work } = describeChange(change);
            return (
              <TickRow
                key={change.id}
                testID="pending-change"
                title={title}
                detail={[floor, size, work].filter(Boolean).join(' · ')}
                ticked={isChecked(change)}
                onPress={() => toggle(change.id)}
              />
            );
          }}
        </ShowMore>
      </View>
      {!listed.some(isChecked) ? (
        <AppText>Check the changes to settle.</AppText>
      ) : worked ? (
        <Settle
          {...{ project, agreement }}
          changes={worked.filter(isChecked)}
          typed={typed?.of === checked ? typed.cents : null}
          onType={(cents) => setTyped({ of: checked, cents })}
        />
      ) : (
        <Spinner label="Pricing the changes" />
      )}
    </Card>
  );
}

/** What differs from the agreement. Nothing, while the job is as it was agreed. */
export const PendingChanges = (props: Props) =>
  pendingChanges(props.project).length > 0 && <ChangeList {...props} />;
