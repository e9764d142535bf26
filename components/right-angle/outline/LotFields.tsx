import { FieldGrid } from '@/components/form/FieldGrid';
import { FieldInput } from '@/components/form/FieldInput';

import { Preview } from './Preview';

/** The last of the lot line's fields, and the outline as they place it. */
export const SetbackAtB = () => (
  <FieldGrid>
    <FieldInput path="setbackB" />
    <Preview withLot testID="lot-preview" />
  </FieldGrid>
);
