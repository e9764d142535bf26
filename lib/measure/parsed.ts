/** What was made of something typed: its value, or the cause in words for the user. */
export type Parsed<T> = { value: T; error?: undefined } | { value?: undefined; error: string };

export const MAX_TEXT_LENGTH = 200;
export const TOO_LONG = `Too long: a measurement takes at most ${MAX_TEXT_LENGTH} characters`;
