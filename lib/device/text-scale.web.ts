const scale = parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;

export const textScale = (): number => scale;

/** A browser applies its text size setting only to relative sizes, so it is applied here. */
export const fontSize = (points: number): number => points * scale;
