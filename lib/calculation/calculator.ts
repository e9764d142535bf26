import * as v from 'valibot';

import { summariseForm } from '@/lib/forms/describe';
import type { Fields, Form, Values } from '@/lib/forms/fields';
import { editedForm } from '@/lib/forms/form';
import { readForm } from '@/lib/forms/read-form';
import { restoreForm } from '@/lib/forms/stored';
import { onceEach } from '@/lib/once-each';
import { sameData } from '@/lib/same-data';
import { CalculationSettings } from '@/lib/settings';

import type { Calculation } from './calculation';
import type { Calculator, Definition, OnSite, Refusal } from './definition';
import { takeAgain } from './source';
import { NO_TICKS, sharesMostSides, type Layout, type Ticks } from './ticks';

export function defineCalculator<const F extends Fields>({
  check,
  compute,
  drawings,
  migrate,
  summary,
  ...definition
}: Definition<F>): Calculator<Values<F>> {
  type Input = Values<F> & Pick<Calculation, 'hung'>;
  const { fields, version, planning, ticking, takes } = definition;

  const migrateForm = (form: Form, fromVersion: number) =>
    fromVersion < version && migrate?.form ? migrate.form(form, fromVersion) : form;

  const formOf = ({ inputs, inputVersion }: Calculation) =>
    migrateForm(restoreForm(fields, inputs), inputVersion);

  const inputOf = onceEach((calculation: Calculation): Input | null => {
    if (calculation.inputVersion > version) return null;
    const { input, errors } = readForm(fields, formOf(calculation), calculation.settings);
    return errors.length ? null : { ...input, hung: calculation.hung };
  });

  function hungFor(input: Input, ticks = NO_TICKS): Layout[] | undefined {
    const hung = ticks.marks.length ? planning?.hung(input, ticks) : undefined;
    return hung?.length ? hung : undefined;
  }

  const isPlanned = ({ inputs, plan }: Calculation) =>
    !planning?.appliesTo(inputs) || (plan?.planner ?? 0) >= planning.version;

  function planned(calculation: Calculation, input: Input): Calculation {
    if (!planning) return calculation;
    const { materials, buttJoints } = planning.takes(input, calculation.results.materials);
    const plan = { planner: planning.version, buttJoints };
    return { ...calculation, results: { ...calculation.results, materials }, plan };
  }

  /** A check that was added after a room was saved must not keep it out of its job's changes. */
  function newFaults(input: Values<F>, saved?: Calculation): Refusal | null {
    const faults = check?.(input)?.errors ?? [];
    const before = saved && faults.length > 0 && inputOf(saved);
    const known = (before && check?.(before)?.errors) || [];
    const errors = faults.filter((fault) => !known.some((other) => sameData(other, fault)));
    return errors.length ? { errors } : null;
  }

  function start(type: string, form: Form, allSettings: CalculationSettings, site: OnSite = {}) {
    // Parsing drops the settings that can't change a result, such as vibration.
    const settings = v.parse(CalculationSettings, allSettings);
    const { input: read, stored, errors, slips, shown } = readForm(fields, form, settings);
    const refusal = errors.length ? { errors } : newFaults(read, site.saved);
    if (refusal) return refusal;
    const hung = hungFor({ ...read, hung: site.hung }, site.ticks);
    const input = hung ? { ...read, hung } : read;
    const needsPlan = planning?.decidesAnswer(input);

    function finish(): Calculation | Refusal {
      const answer = compute(input, settings, shown);
      if ('errors' in answer) return answer;
      const { gold, warnings = [], ...results } = answer;
      const calculation = {
        type,
        inputVersion: version,
        inputs: stored,
        settings,
        results: {
          goldLabel: gold.label,
          goldText: gold.text,
          ...results,
          figures: results.figures ?? [],
          sections: results.sections ?? [],
          notes: results.notes ?? [],
          materials: results.materials ?? [],
        },
        primaryQty: gold.quantity,
        primaryUnit: gold.unit ?? '',
        warnings: [...slips, ...warnings],
        ...(hung && { hung }),
      };
      return needsPlan ? planned(calculation, input) : calculation;
    }
    return { input, needsPlan, finish };
  }

  const calculate: Calculator['calculate'] = (type, form, settings, site, wanted) => {
    const started = start(type, form, settings, site);
    if ('errors' in started) return started;
    if (!planning || !started.needsPlan) return started.finish();
    return planning.findAhead(started.input, wanted).then((found) => (found ? started.finish() : null));
  };

  async function withPlan(calculation: Calculation): Promise<Calculation> {
    const input = !isPlanned(calculation) && inputOf(calculation);
    if (!input) return calculation;
    await planning?.findAhead(input);
    return planned(calculation, input);
  }

  async function work(...request: Parameters<Calculator['work']>) {
    const outcome = (await calculate(...request)) ?? { errors: [] };
    return 'errors' in outcome ? outcome : withPlan(outcome);
  }

  const holds = onceEach((calculation: Calculation) =>
    onceEach((ticks: Ticks) => {
      // A later planner's room is left alone, or two releases would work it back and forth.
      const isLater = (calculation.plan?.planner ?? 0) > (planning?.version ?? -1);
      const input = !isLater && (ticks.marks.length > 0 || calculation.hung) && inputOf(calculation);
      return !input || sameData(hungFor(input, ticks), calculation.hung);
    }),
  );

  const isCurrent = (calculation: Calculation, ticks: Ticks) =>
    isPlanned(calculation) ? holds(calculation)(ticks) : !inputOf(calculation);

  return {
    ...definition,
    ...(takes && { follow: (before, after) => takeAgain(fields, takes, before, after) }),
    calculate,
    withPlan,
    work,
    isCurrent,
    holdsTicks: (calculation, ticks) => holds(calculation)(ticks),
    migrateForm,
    formOf,
    inputOf,
    run(type, form, settings) {
      const started = start(type, form, settings);
      return 'errors' in started ? started : started.finish();
    },
    errorsIn(form, settings) {
      const started = start('', form, settings);
      const outcome = 'errors' in started || started.needsPlan ? started : started.finish();
      return 'errors' in outcome ? outcome.errors : [];
    },
    change(calculation, changes, ticks) {
      const before = formOf(calculation);
      const differing = Object.entries(changes).filter(([name, text]) => !sameData(before[name], text));
      const form = editedForm(fields, before, Object.fromEntries(differing));
      const { type, settings, hung } = calculation;
      return work(type, form, settings, { ticks, hung, saved: calculation });
    },
    async refresh(calculation, ticks) {
      const before = !isCurrent(calculation, ticks) && inputOf(calculation);
      if (!before) return calculation;
      const { type, settings } = calculation;
      const hung = hungFor(before, ticks);
      const again =
        [before, { ...before, hung }].some((input) => planning?.decidesAnswer(input)) &&
        (await work(type, formOf(calculation), settings, { ticks, hung, saved: calculation }));
      return again && !('errors' in again) ? again : withPlan({ ...calculation, hung, plan: undefined });
    },
    lostTicks(calculation, ticks) {
      const input = ticks.marks.length > 0 && inputOf(calculation);
      const lost = input && ticking?.lost(input, ticks, calculation.settings);
      return lost && lost.marks.length ? lost : null;
    },
    isSameOnSite(calculation, form, settings) {
      const [before, { input, errors }] = [inputOf(calculation), readForm(fields, form, settings)];
      return (
        !!ticking &&
        !!before &&
        !errors.length &&
        sharesMostSides(ticking.sides(before), ticking.sides(input))
      );
    },
    resultsOf: ({ results }) => migrate?.results?.(results) ?? results,
    summarise(form) {
      const measurements = summariseForm(fields, form);
      return summary?.(form, measurements) ?? measurements;
    },
    drawingsOf(calculation, kind) {
      const draw = drawings?.[kind];
      const input = draw && inputOf(calculation);
      return draw && input ? draw(input, calculation.settings) : [];
    },
  };
}
