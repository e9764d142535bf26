import type { Parsed } from '@/lib/measure/parsed';
import { readText, TEXT_RULES } from '@/lib/projects/text';

export const readCompanyName = (typed: string): Parsed<string> =>
  readText({ label: 'Company name', max: 80 }, typed);

/** The number is only printed, so any way of writing one will do. */
export function readCompanyPhone(typed: string): Parsed<string> {
  const reading = readText(TEXT_RULES.phone, typed);
  return reading.value && !/\p{Nd}/u.test(reading.value)
    ? { error: 'Phone needs digits, as in (406) 555-0123' }
    : reading;
}
