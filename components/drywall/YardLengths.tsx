import { StyleSheet, View } from 'react-native';

import { ChoiceGrid, inRowsOf, type Cell } from '@/components/form/ChoiceGrid';
import { Fold } from '@/components/ui/Fold';
import { Labelled, type LabelledProps } from '@/components/ui/Labelled';
import { gap, size } from '@/constants/tokens';
import {
  BOARD_TYPES,
  SHEETS,
  sizesOf,
  type BoardType,
  type SheetSize,
} from '@/lib/calculators/drywall/boards';
import {
  isWide,
  lengthLabel,
  readStock,
  sizesText,
  SPECIALTY_BOARDS,
  stockedSizes,
  stockText,
} from '@/lib/calculators/drywall/stock';

const THIRD = 76;

const byLength = (sheet: SheetSize): Cell => ({
  value: sheet,
  label: lengthLabel(sheet),
  spokenLabel: `${lengthLabel(sheet)}, ${SHEETS[sheet].width}" wide`,
});

type LengthsProps = {
  /** Absent for everyday board. */
  type?: BoardType;
  sizes: SheetSize[];
  marks?: LabelledProps;
  onChange: (sizes: SheetSize[]) => unknown;
};

function Lengths({ type, sizes, marks, onChange }: LengthsProps) {
  const all = sizesOf(type ?? 'regular');
  const isChosen = (value: string) => sizes.some((ticked) => ticked === value);
  const ticks = {
    several: true,
    isChosen,
    onPress: (value: string) => onChange(all.filter((one) => isChosen(one) !== (one === value))),
  };
  const of = type ? ` of ${BOARD_TYPES[type].label}` : '';
  return (
    <>
      <Labelled {...marks} label="The yard carries, 4' wide">
        <ChoiceGrid
          {...ticks}
          label={`4' lengths${of}`}
          rows={inRowsOf(3, all.filter((one) => !isWide(one)).map(byLength))}
          cellWidth={THIRD}
          testID={`${type ?? 'field'}-stock`}
        />
      </Labelled>
      {all.some(isWide) && (
        <Labelled label={'And 54" wide, for walls'}>
          <ChoiceGrid
            {...ticks}
            label={`54" lengths${of}`}
            rows={[all.filter(isWide).map(byLength)]}
            cellWidth={size.target - gap.xs}
            testID={type ? `${type}-wide-stock` : 'wide-stock'}
          />
        </Labelled>
      )}
    </>
  );
}

type Props = { stock: string; marks?: LabelledProps; onChange: (stock: string) => unknown };

/** The lengths that the yard carries of everyday board, and of each specialty board. Each of those keeps at least one. */
export function YardLengths({ stock, marks, onChange }: Props) {
  const read = readStock(stock);
  const lists = SPECIALTY_BOARDS.map((type) => ({ type, sizes: stockedSizes(stock, type) }));
  const [shared, ...others] = new Set(lists.map(({ sizes }) => sizesText(sizes)));
  return (
    <View style={styles.stack}>
      <Lengths
        sizes={read.sizes}
        marks={marks}
        onChange={(sizes) => onChange(stockText({ ...read, sizes }))}
      />
      <Fold
        inset
        testID="specialty-stock"
        title="Specialty board"
        summary={
          others.length ? 'Lengths differ by kind' : `Type X, moisture-resistant and others in ${shared}`
        }
      >
        <View>
          {lists.map(({ type, sizes }) => (
            <Fold
              inset
              key={type}
              testID={`stock-of-${type}`}
              title={BOARD_TYPES[type].label}
              summary={sizesText(sizes)}
            >
              <View style={styles.kind}>
                <Lengths
                  type={type}
                  sizes={sizes}
                  onChange={(own) =>
                    own.length && onChange(stockText({ ...read, special: { ...read.special, [type]: own } }))
                  }
                />
              </View>
            </Fold>
          ))}
        </View>
      </Fold>
    </View>
  );
}

const styles = StyleSheet.create({ stack: { gap: gap.md }, kind: { gap: gap.md, paddingBottom: gap.md } });
