import { BRANDING_ID, type Body, type Terms, type TypedLine } from '@/lib/records/bodies';
import type { RecordStore } from '@/lib/records/store';

import { withPrice } from './prices';
import type { Project } from './project';

/** What a user can do to a project's prices, rates and typed lines. `priceTime` is later than every price so far. */
export function pricingOperations(
  records: RecordStore,
  projectAt: (id: string) => Project,
  priceTime: () => number,
) {
  const change = (id: string, changes: (project: Project) => Partial<Body<'project'>>) =>
    records.edit((batch) => batch.put('project', id, changes(projectAt(id))));

  const stamped = (line: TypedLine) => (line.remembered || line.at ? { ...line, at: priceTime() } : line);

  const editLine = (extras: readonly TypedLine[], id: string, changes: Partial<TypedLine>) =>
    extras.map((line) => (line.id === id ? stamped({ ...line, ...changes }) : line));

  return {
    /** For a material or a typed line. A length of board that is priced `alone` moves no other. */
    setPrice: (id: string, line: string, cents: number | null, { alone = false } = {}) =>
      change(id, ({ prices, extras }) =>
        extras.some((extra) => extra.id === line)
          ? { extras: editLine(extras, line, { cents }) }
          : { prices: withPrice(prices, { material: line, cents, at: priceTime() }, alone) },
      ),

    /** In thousandths of a percent, with up to one decimal. */
    setTaxRate: (id: string, rate: number) =>
      change(id, () => ({
        taxRate: Math.round(rate),
        exactTaxRate: Number.isInteger(rate) ? undefined : rate,
        taxedAt: priceTime(),
      })),

    setRate: (id: string, name: string, thousandths: number) =>
      change(id, ({ rates }) => ({
        rates: [...rates.filter((rate) => rate.name !== name), { name, thousandths, at: priceTime() }],
      })),

    setDiscount: (id: string, discountRate: number) => change(id, () => ({ discountRate })),

    /** Null goes back to the worked price. */
    setTypedPrice: (id: string, cents: number | null) =>
      change(id, () => ({ typedPrice: cents ?? undefined })),

    /** `parts` are gaps in its price. Each counts only while it has no price or rate. */
    setCharged: (id: string, parts: readonly { id: string; name: string }[], charged: boolean) =>
      change(id, ({ notCharged }) => ({
        notCharged: [
          ...notCharged.filter((other) => !parts.some((part) => part.id === other.id)),
          ...(charged ? [] : parts.map((part) => ({ id: part.id, name: part.name }))),
        ],
      })),

    /** They are this job's, and what later jobs start with. */
    setTerms: (id: string, terms: Terms, license?: string) =>
      records.edit((batch) => {
        batch.put('project', projectAt(id).id, { terms });
        batch.put('branding', BRANDING_ID, { terms, ...(license !== undefined && { license }) });
      }),

    /** Adds the line, or makes `changes` to the one with the same id. */
    putExtra: (id: string, extra: TypedLine, changes: Partial<TypedLine> = extra) =>
      change(id, ({ extras }) => ({
        extras: extras.some((other) => other.id === extra.id)
          ? editLine(extras, extra.id, changes)
          : [...extras, stamped(extra)],
      })),

    removeExtra: (id: string, extraId: string) =>
      change(id, ({ extras }) => ({ extras: extras.filter((extra) => extra.id !== extraId) })),
  };
}
