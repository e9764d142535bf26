/** What was made of something typed: its value, or the cause in words for the user. */
export type Reading<T> = { value: T; error?: undefined } | { value?: undefined; error: string };

export const MAX_ENTRY_LENGTH = 200;
export const TOO_LONG = `Too long: a measurement takes at most ${MAX_ENTRY_LENGTH} characters`;
