import * as v from 'valibot';

const whole = (min: number, max: number) => v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));

export const MAX_WASTE = 30;

/** What one gallon or one bag can be set to cover. */
export const RATE_RANGE = { min: 1, max: 999 };
const Rate = whole(RATE_RANGE.min, RATE_RANGE.max);

/** The settings that can change a result. Every calculation stores the ones that it was made with. */
export const CalculationSettings = v.object({
  wastePct: v.optional(whole(0, MAX_WASTE), 10),
  /** Concrete and paint open at no waste until the user has set a default. */
  wasteChosen: v.optional(v.boolean(), false),
  fractionDenom: v.optional(v.picklist([8, 16]), 16),
  bagLb: v.optional(v.picklist([40, 60, 80]), 80),
  paintCoverage: v.optional(Rate, 350),
  blocksPerMortarBag: v.optional(Rate, 30),
  bricksPerMortarBag: v.optional(Rate, 100),
});
export type CalculationSettings = v.InferOutput<typeof CalculationSettings>;

/** Company name, phone and logo are the branding record, since they sync with an account. */
export const Settings = v.looseObject({
  ...CalculationSettings.entries,
  /** `wasteChosen` has been set once, and now only its own switch changes it. */
  wasteSwitchSet: v.optional(v.boolean(), false),
  diagnostics: v.optional(v.boolean(), true),
  vibration: v.optional(v.boolean(), true),
});
export type Settings = v.InferOutput<typeof Settings>;

export const INSTALLED_SETTINGS: Settings = v.parse(Settings, {});

/**
 * The first default that a user sets also reaches concrete and paint, unless the switch for that has been set.
 * Release 1 did not note that, but there the switch could only be off beside a changed default by choice.
 */
export function withDefaultWaste(now: Settings, wastePct: number): Partial<Settings> {
  const first = !now.wasteSwitchSet && now.wastePct === INSTALLED_SETTINGS.wastePct;
  return { wastePct, wasteChosen: now.wasteChosen || first, wasteSwitchSet: true };
}
