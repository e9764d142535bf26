import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChoiceGrid, GridField, inRowsOf, type Cell } from '@/components/form/ChoiceGrid';
import { useFieldMarks, useFormActions, useFormState } from '@/components/form/form-context';
import { PickerField } from '@/components/form/PickerField';
import { Labelled } from '@/components/ui/Labelled';
import { gap, size } from '@/constants/tokens';
import { sizesOf } from '@/lib/calculators/drywall/boards';
import { withUse } from '@/lib/calculators/drywall/edits';
import { DRYWALL_FIELDS } from '@/lib/calculators/drywall/fields';
import { canPlan } from '@/lib/calculators/drywall/planning';
import { isWide } from '@/lib/calculators/drywall/stock';
import type { Option } from '@/lib/forms/fields';
import { textAt, type Path } from '@/lib/forms/form';
import { withCeilingShape } from '@/lib/room/edits';

import { byLength, YardLengths } from './YardLengths';

// Drywall's choices, each in rows that fill the width.

const HALF = 110;
const THIRD = 76;

const sizesFor = (board: string) => sizesOf(board === 'backer' ? board : 'regular');
const comesIn = (board: string, sheet: string) =>
  sheet === 'same' || sheet === 'mixed' || sizesFor(board).some((made) => made === sheet);
const madeIn = (board: string, options: readonly Option[]) =>
  options.filter(({ value }) => comesIn(board, value));

const wideLengths = () => sizesOf('regular').filter(isWide).map(byLength);

const inOneRow = (options: readonly Option[]) => [options];

export const ModeChoice = () => <GridField path="mode" arrange={inOneRow} />;

export const FinishChoice = () => (
  <GridField path="finish" cellWidth={THIRD} arrange={(levels) => inRowsOf(3, levels)} />
);

export function UseChoice() {
  const { edit } = useFormActions();
  return (
    <GridField
      path="use"
      cellWidth={HALF}
      arrange={(uses) => inRowsOf(2, uses)}
      onChange={(use) => edit(withUse(use))}
    />
  );
}

export function CeilingShapeChoice() {
  const { edit, currentForm } = useFormActions();
  return (
    <GridField
      path="ceilingShape"
      cellWidth={THIRD}
      arrange={(shapes) => [shapes.slice(0, 2), shapes.slice(2)]}
      onChange={(shape) => edit(withCeilingShape(currentForm(), shape))}
    />
  );
}

export const TurnChoice = ({ path }: { path: Path }) => (
  <GridField path={path} cellWidth={THIRD} arrange={(turns) => inRowsOf(2, turns)} />
);

export function SheetChoice() {
  const { form } = useFormState();
  return <SheetGrid sheet={textAt(form, 'sheet')} board={textAt(form, 'board')} mixes={canPlan(form)} />;
}

type SheetProps = { sheet: string; board: string; mixes: boolean };

/** All the 54" lengths share one cell, and show under the grid once it is chosen. */
const SheetGrid = memo(function SheetGrid({ sheet, board, mixes }: SheetProps) {
  const { edit } = useFormActions();
  const wide = sheet.startsWith('54x') ? sheet : null;
  const cells = (options: readonly Option[]) =>
    madeIn(board, options).flatMap((option): Cell | [] => {
      if (option.value === 'mixed' && sheet !== 'mixed' && !mixes) return [];
      if (option.value !== '54x12') return option.value.startsWith('54x') ? [] : option;
      return {
        value: wide ?? option.value,
        label: '54"',
        spokenLabel: '54" wide',
        testID: 'field-sheet-54x12',
      };
    });
  return (
    <View style={styles.stack}>
      <GridField path="sheet" cellWidth={size.key} arrange={(options) => inRowsOf(4, cells(options))} />
      {wide && (
        <Labelled label={'Length of the 54" board'}>
          <ChoiceGrid
            label={'Length of the 54" board'}
            rows={[wideLengths()]}
            isChosen={(value) => value === wide}
            onPress={(value) => edit({ sheet: value })}
            cellWidth={size.target - gap.xs}
            testID="wide-sheet"
          />
        </Labelled>
      )}
    </View>
  );
});

export function StockChoice() {
  const { edit } = useFormActions();
  const stock = textAt(useFormState().form, 'stock');
  return (
    <YardLengths stock={stock} marks={useFieldMarks('stock')} onChange={(next) => edit({ stock: next })} />
  );
}

export function BoardChoice() {
  const { edit } = useFormActions();
  const sheet = textAt(useFormState().form, 'sheet');
  return (
    <GridField
      path="board"
      cellWidth={HALF}
      arrange={(boards) => inRowsOf(2, boards)}
      onChange={(board) =>
        edit({ board, ...(!comesIn(board, sheet) && { sheet: sizesFor(board)[0] ?? '' }) })
      }
    />
  );
}

export const CeilingBoardChoice = () => (
  <GridField
    path="ceilingBoard"
    cellWidth={HALF}
    arrange={(boards) => [boards.slice(0, 1), ...inRowsOf(2, boards.slice(1))]}
  />
);

export function CeilingSheetChoice() {
  const { form } = useFormState();
  const board = textAt(form, form.ceilingBoard === 'same' ? 'board' : 'ceilingBoard');
  return (
    <GridField
      path="ceilingSheet"
      cellWidth={THIRD}
      arrange={(sheets) => inRowsOf(3, madeIn(board, sheets))}
    />
  );
}

/** The board and sheet of one wall, vault or extra, for a FieldGrid. `item` is its path. */
export function OwnBoardFields({ item }: { item: Path }) {
  const { edit } = useFormActions();
  const { form } = useFormState();
  const { board: boards, sheet: sheets } = DRYWALL_FIELDS.walls.fields;
  const isTub = textAt(form, `${item}.kind`) === 'tub';
  const resolved = (own: string) => (own !== 'same' ? own : isTub ? 'backer' : textAt(form, 'board'));
  const [board, sheet] = [textAt(form, `${item}.board`), textAt(form, `${item}.sheet`)];
  const relabelled = (options: readonly Option[], label: string | false) =>
    options.map((option) => (label && option.value === 'same' ? { ...option, label } : option));
  return (
    <>
      <PickerField
        path={`${item}.board`}
        label="Board"
        options={relabelled(boards.options, isTub && 'Usual backer').filter(
          ({ value }) => !isTub || value !== 'same' || board === 'same',
        )}
        onChange={(next) =>
          edit({
            [`${item}.board`]: next,
            ...(!comesIn(resolved(next), sheet) && { [`${item}.sheet`]: 'same' }),
          })
        }
      />
      {board !== 'none' && (
        <PickerField
          path={`${item}.sheet`}
          label="Sheet"
          options={relabelled(
            madeIn(resolved(board), sheets.options),
            resolved(board) === 'backer' && 'Usual size',
          )}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ stack: { gap: gap.md } });
