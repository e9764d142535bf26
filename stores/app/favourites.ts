import * as v from 'valibot';

import { persisted } from './persisted';

export const useFavourites = persisted(
  'favourites',
  'favourites',
  v.object({ types: v.optional(v.array(v.string()), []) }),
);

export function toggleFavourite(type: string): void {
  const { types } = useFavourites.getState();
  void useFavourites.update({
    types: types.includes(type) ? types.filter((other) => other !== type) : [...types, type],
  });
}
