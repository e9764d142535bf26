import Fraction from 'fraction.js';

export const ZERO = new Fraction(0);
export const ONE = new Fraction(1);

/** A whole number, a ratio of two, or text such as "1181/8" or "4.5". Floats go through `fromFloat`. */
export function exact(value: number | string, over = 1): Fraction {
  if (typeof value === 'number') return new Fraction(value, over);
  return over === 1 ? new Fraction(value) : new Fraction(value).div(over);
}

const FLOAT_GRID = 2 ** 30;

/** Brings a root, an angle or π back into exact arithmetic, to a billionth. */
export const fromFloat = (value: number): Fraction =>
  new Fraction(BigInt(Math.round(value * FLOAT_GRID)), BigInt(FLOAT_GRID));

export const squareRoot = (value: Fraction): Fraction => fromFloat(Math.sqrt(value.valueOf()));

export const hypotenuse = (a: Fraction, b: Fraction): Fraction => squareRoot(a.mul(a).add(b.mul(b)));

/** It is reduced once, at the end, since reducing is most of what an addition costs on a phone. */
export function sum(values: readonly Fraction[]): Fraction {
  let [top, bottom] = [0n, 1n];
  for (const { s, n, d } of values) {
    if (bottom % d) {
      const widening = new Fraction(bottom, d).d;
      [top, bottom] = [top * widening, bottom * widening];
    }
    top += s * n * (bottom / d);
  }
  return new Fraction(top, bottom);
}

/** How many whole pieces to buy. */
export const roundUp = (value: Fraction): number => (value.d === 1n ? value : value.ceil()).valueOf();

export const withWaste = (amount: Fraction, percent: number): Fraction => amount.mul(100 + percent).div(100);

/** The area of a rectangle whose sides are in inches. */
export const squareFeet = (length: Fraction, width: Fraction): Fraction => length.mul(width).div(144);

/** Lossless text for storage; `exact` reads it back. */
export const toRatio = (value: Fraction): string => value.toFraction();

export const smaller = (a: Fraction, b: Fraction): Fraction => (a.lt(b) ? a : b);
export const larger = (a: Fraction, b: Fraction): Fraction => (a.gt(b) ? a : b);
