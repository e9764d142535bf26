import murmurHash from 'imurmurhash';
import { stringify } from 'safe-stable-stringify';

/** Whether two values would be stored as the same JSON, key order aside. */
export const sameData = (a: unknown, b: unknown): boolean => a === b || stringify(a) === stringify(b);

/** Up to seven characters, which are the same wherever `sameData` holds. */
export const hashOf = (value: unknown): string => murmurHash(stringify(value)).result().toString(36);
