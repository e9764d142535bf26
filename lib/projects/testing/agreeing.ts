import * as v from 'valibot';

import { findCalculator } from '@/lib/calculators/catalogue';
import { KINDS } from '@/lib/records/bodies';
import { forClient, reportOf, textOf } from '@/lib/report/testing/job';

import { agreementOf } from '../agreement/agreement';
import { asAgreed } from '../agreement/as-agreed';
import { basisOf, changeOrderFor, settling } from '../agreement/change-order';
import { priceChanges } from '../agreement/change-price';
import { acceptedBid } from '../agreement/offer';
import { pendingChanges } from '../agreement/pending';
import { describeChange } from '../agreement/scope';

/** A job from `jobOn`, with what a test does to its agreement. */
export function agreeing(app, job) {
  const { id, project } = job;
  const branding = () => app.records.read('branding', 'branding') ?? v.parse(KINDS.branding.schema, {});
  const agreement = () => agreementOf(project());
  const chosen = async (titles) =>
    (await asAgreed(project())).filter((change) => !titles || titles.includes(describeChange(change).title));
  return {
    ...job,
    total: () => agreement()?.total,
    pending: () => pendingChanges(project()).map((change) => describeChange(change).title),
    accept: () => app.addNumbered('bid', id, acceptedBid(job.job(), branding())),
    priced: async (titles, basis) =>
      priceChanges(await chosen(titles), { ...basisOf(project(), agreement()), ...basis }),
    changeOrder: async (titles, typed) =>
      app.addNumbered(
        'changeOrder',
        id,
        changeOrderFor(project(), agreement(), await chosen(titles), branding(), typed),
      ),
    ownCost: async (titles) => app.addNumbered('ownCost', id, settling(agreement(), await chosen(titles))),
    paper: (paperId) => textOf(reportOf(project(), { reader: forClient(project(), paperId, branding()) })),
    /** Works a saved room again with these fields changed. */
    async edit(label, changes) {
      const { id: room, calculation } = job.room(label);
      const changed = await findCalculator(calculation.type)
        .load()
        .change(calculation, changes, job.ticksOf(room));
      await app.editCalculation(room, { calculation: changed });
      await job.bringUpToDate();
    },
  };
}
