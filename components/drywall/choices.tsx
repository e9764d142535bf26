import { memo } from 'react';

import { GridField } from '@/components/form/ChoiceGrid';
import { useFieldMarks, useFormActions, useFormState } from '@/components/form/form-context';
import { PickerField } from '@/components/form/PickerRow';
import { BOARD_TYPES, sizesOf, type BoardType } from '@/lib/calculators/drywall/boards';
import { withUse } from '@/lib/calculators/drywall/edits';
import { DRYWALL_FIELDS } from '@/lib/calculators/drywall/fields';
import { canPlan } from '@/lib/calculators/drywall/planning';
import type { Form, Option } from '@/lib/forms/fields';
import { textAt, type Path } from '@/lib/forms/form';
import { withCeilingShape } from '@/lib/room/edits';
import { pick } from '@/stores/app/prompts';

import { YardLengths } from './YardLengths';

const THIRD = 76;

const isBoardType = (text: string): text is BoardType => Object.hasOwn(BOARD_TYPES, text);
const sizesFor = (board: string) => sizesOf(isBoardType(board) ? board : 'regular');
const comesIn = (board: string, sheet: string) =>
  sheet === 'same' || sheet === 'mixed' || sizesFor(board).some((made) => made === sheet);
const madeIn = (board: string, options: readonly Option[]) =>
  options.filter(({ value }) => comesIn(board, value));

const inOneRow = (options: readonly Option[]) => [options];

export const ModeChoice = () => <GridField path="mode" arrange={inOneRow} tabs />;

export function UseChoice() {
  const { edit } = useFormActions();
  return <PickerField path="use" onChange={(use) => edit(withUse(use))} />;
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

export function SheetChoice() {
  const { form } = useFormState();
  return <SheetGrid sheet={textAt(form, 'sheet')} board={textAt(form, 'board')} mixes={canPlan(form)} />;
}

type SheetProps = { sheet: string; board: string; mixes: boolean };

/** What most rooms are hung in. Any other size is one tap further. */
const USUAL_SHEETS = ['3x5', '4x8', '4x10', '4x12', 'mixed'];
const MORE = 'more';

const SheetGrid = memo(function SheetGrid({ sheet, board, mixes }: SheetProps) {
  const { edit } = useFormActions();
  const options = madeIn(board, DRYWALL_FIELDS.sheet.options).filter(
    ({ value }) => value !== 'mixed' || mixes || sheet === value,
  );
  const usual = options.filter(({ value }) => USUAL_SHEETS.includes(value));
  const other = options.find((option) => option.value === sheet && !usual.includes(option));
  const more = {
    value: other?.value ?? MORE,
    label: other?.label ?? 'More',
    spokenLabel: `${other?.label ?? 'More'}: choose a size`,
    testID: 'more-sheets',
  };

  async function choose(value: string) {
    const picked = value === more.value ? await pick({ title: 'Sheet', options, selected: sheet }) : value;
    if (picked) edit({ sheet: picked });
  }
  return (
    <GridField
      path="sheet"
      arrange={() => [usual.length < options.length ? [...usual, more] : usual]}
      onChange={choose}
    />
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
  const { edit, currentForm } = useFormActions();
  const choose = (board: string) =>
    edit({
      board,
      ...(!comesIn(board, textAt(currentForm(), 'sheet')) && { sheet: sizesFor(board)[0] ?? '' }),
    });
  return <PickerField path="board" onChange={choose} />;
}

const ceilingBoardIn = (form: Form) => textAt(form, form.ceilingBoard === 'same' ? 'board' : 'ceilingBoard');

export function CeilingBoardChoice() {
  const { edit, currentForm } = useFormActions();
  function choose(ceilingBoard: string) {
    const form = currentForm();
    const isMade = comesIn(ceilingBoardIn({ ...form, ceilingBoard }), textAt(form, 'ceilingSheet'));
    edit({ ceilingBoard, ...(!isMade && { ceilingSheet: 'same' }) });
  }
  return <PickerField path="ceilingBoard" onChange={choose} />;
}

export const CeilingSheetChoice = () => (
  <PickerField
    path="ceilingSheet"
    options={madeIn(ceilingBoardIn(useFormState().form), DRYWALL_FIELDS.ceilingSheet.options)}
  />
);

/** The board and sheet of one wall, vault, extra or patch, for a FieldGrid. `item` is its path. */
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
          options={relabelled(
            madeIn(resolved(board), sheets.options),
            resolved(board) === 'backer' && 'Usual size',
          )}
        />
      )}
    </>
  );
}
