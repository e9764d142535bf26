import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ShowMore } from '@/components/ui/ShowMore';
import { gap } from '@/constants/tokens';
import { byFloor, floorTitle } from '@/lib/projects/floors';
import { titleOf, type Readable } from '@/lib/projects/project';

import { TickRow } from './TickRow';

type Props = {
  rooms: readonly Readable[];
  ids: ReadonlySet<string>;
  onChange: (ids: ReadonlySet<string>) => unknown;
  detailOf: (saved: Readable) => string;
  /** Its rows take this with `-all`, `-floor` and `-row`. */
  testID: string;
};

/** Rooms to check, one at a time, by the floor or all at once. */
export function RoomChecklist({ rooms, ids, onChange, detailOf, testID }: Props) {
  const floors = byFloor(rooms, ({ floor }) => floor);
  const checkedOf = (some: readonly Readable[]) => some.filter(({ id }) => ids.has(id)).length;
  function toggle(some: readonly Readable[]) {
    const others = [...ids].filter((id) => !some.some((saved) => saved.id === id));
    return onChange(
      new Set(checkedOf(some) === some.length ? others : [...others, ...some.map(({ id }) => id)]),
    );
  }
  const groupRow = (kind: string, title: string, some: readonly Readable[]) => (
    <TickRow
      testID={`${testID}-${kind}`}
      title={title}
      detail={`${checkedOf(some)} of ${some.length} checked`}
      ticked={checkedOf(some) === some.length}
      onPress={() => toggle(some)}
    />
  );
  const listed = floors.flatMap((floor) => floor.items.map((saved) => ({ saved, floor })));
  const byFloors = floors.length > 1;
  return (
    <Card>
      <View>
        {groupRow('all', 'All rooms', rooms)}
        <ShowMore items={listed} step={20} noun="rooms">
          {({ saved, floor }) => (
            <Fragment key={saved.id}>
              {byFloors &&
                floor.items[0] === saved &&
                groupRow('floor', floorTitle(floor.floor), floor.items)}
              <View style={byFloors && styles.onFloor}>
                <TickRow
                  testID={`${testID}-row`}
                  title={titleOf(saved)}
                  detail={detailOf(saved)}
                  ticked={ids.has(saved.id)}
                  onPress={() => toggle([saved])}
                />
              </View>
            </Fragment>
          )}
        </ShowMore>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ onFloor: { paddingLeft: gap.lg } });
