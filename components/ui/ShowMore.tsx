import { useState, type ReactNode } from 'react';

import { formatAmount } from '@/lib/measure/format';

import { Button } from './Button';

type Props<Item> = {
  items: readonly Item[];
  step: number;
  noun: string;
  children: (item: Item) => ReactNode;
};

/** A long list inside a scrolling page, where it can't be virtualised: rows are added as they are asked for. */
export function ShowMore<Item>({ items, step, noun, children }: Props<Item>) {
  const [asked, setAsked] = useState(step);
  // A last handful is not worth a tap.
  const count = items.length <= asked + step / 2 ? items.length : asked;
  return (
    <>
      {items.slice(0, count).map(children)}
      {count < items.length && (
        <Button
          icon="chevron-down"
          label={`More ${noun}`}
          caption={`${formatAmount(items.length - count)} to go`}
          onPress={() => setAsked(asked + step)}
        />
      )}
    </>
  );
}
