import { groupBy } from '@/lib/lists';
import type { Body } from '@/lib/records/bodies';

import type { Project } from './project';

/** Enough for any trade's list, and well inside a record's size. */
const [PRICES_CARRIED, LINES_CARRIED] = [200, 40];

function latestOfEach<Typed extends { at?: number }>(all: Typed[], keyOf: (typed: Typed) => string): Typed[] {
  const latestFirst = all.sort((a, b) => (b.at ?? 0) - (a.at ?? 0));
  return [...groupBy(latestFirst, keyOf).values()].map(([latest]) => latest);
}

/** What a new project starts with: the prices, tax and rates last typed in any other, and the remembered lines. */
export function carriedOver(projects: readonly Project[]): Partial<Body<'project'>> {
  const prices = latestOfEach(
    projects.flatMap((project) => project.prices),
    ({ material }) => material,
  );
  const lines = latestOfEach(
    projects.flatMap(({ extras }) => extras.filter(({ at }) => at)),
    ({ id }) => id,
  );
  const [taxed] = [...projects].sort((a, b) => b.taxedAt - a.taxedAt);
  return {
    prices: prices.filter(({ cents, basis }) => cents !== null || basis).slice(0, PRICES_CARRIED),
    rates: latestOfEach(
      projects.flatMap((project) => project.rates),
      ({ name }) => name,
    ),
    extras: lines
      .filter(({ remembered, excluded }) => remembered && !excluded)
      .slice(0, LINES_CARRIED)
      .reverse(),
    taxRate: taxed?.taxRate ?? 0,
    exactTaxRate: taxed?.exactTaxRate,
    taxedAt: taxed?.taxedAt ?? 0,
  };
}

/** Later than every price typed so far, whatever the clock said then. */
export const nextPriceTime = (projects: readonly Project[], now: number): number =>
  projects
    .flatMap(({ prices, rates, extras, taxedAt }) => [
      taxedAt,
      ...[...prices, ...rates, ...extras].map(({ at = 0 }) => at),
    ])
    .reduce((latest, at) => Math.max(latest, at + 1), now);
