import * as v from 'valibot';

const line = (label: string, max: number) =>
  v.pipe(
    v.string(),
    v.transform((text) => text.replace(/\s+/g, ' ').trim()),
    v.check((text) => [...text].length <= max, `${label} takes at most ${max} characters`),
  );

/** What a user may type. The phone number is only printed, so any way of writing one will do. */
export const BRANDING_TEXT = {
  companyName: line('Company name', 80),
  companyPhone: v.pipe(
    line('Phone', 40),
    v.check((text) => !text || /\p{Nd}/u.test(text), 'Phone needs digits, as in 555-010-0123'),
  ),
};
export type BrandingText = keyof typeof BRANDING_TEXT;
