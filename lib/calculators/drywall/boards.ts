/** In inches. */
export const SHEETS = {
  '4x8': { label: '4×8', width: 48, length: 96 },
  '4x9': { label: '4×9', width: 48, length: 108 },
  '4x10': { label: '4×10', width: 48, length: 120 },
  '4x12': { label: '4×12', width: 48, length: 144 },
  '4x14': { label: '4×14', width: 48, length: 168 },
  '4x16': { label: '4×16', width: 48, length: 192 },
  '54x8': { label: `54"×8'`, width: 54, length: 96 },
  '54x10': { label: `54"×10'`, width: 54, length: 120 },
  '54x12': { label: `54"×12'`, width: 54, length: 144 },
  '54x14': { label: `54"×14'`, width: 54, length: 168 },
  '54x16': { label: `54"×16'`, width: 54, length: 192 },
  '3x5': { label: '3×5', width: 36, length: 60 },
} as const;
export type SheetSize = keyof typeof SHEETS;

export const BOARD_TYPES = {
  regular: { label: '1/2" regular' },
  lightweight: { label: '1/2" lightweight' },
  moisture: { label: '1/2" moisture-resistant' },
  typeX: { label: '5/8" Type X' },
  ceiling: { label: '1/2" ceiling board' },
  backer: { label: '1/2" cement backer' },
  thickMoisture: { label: '5/8" moisture-resistant' },
  threeEighths: { label: '3/8" regular' },
  quarter: { label: '1/4" regular' },
} as const;
export type BoardType = keyof typeof BOARD_TYPES;

export const isFiveEighths = (type: BoardType): boolean => type === 'typeX' || type === 'thickMoisture';
/** One layer of 1/4" board is too thin for bare framing, so its screws also pass through an old surface. */
export const isOverlay = ({ type, layers }: { type: BoardType; layers: number }): boolean =>
  type === 'quarter' && layers === 1;
export const isThin = (type: BoardType): boolean => type === 'threeEighths' || type === 'quarter';

/** The sizes that a type of board is made in. */
export function sizesOf(type: BoardType): SheetSize[] {
  if (type === 'backer') return ['3x5', '4x8'];
  return isThin(type)
    ? ['4x8', '4x9', '4x10', '4x12']
    : (Object.keys(SHEETS) as SheetSize[]).filter((size) => size !== '3x5');
}

export type Board = { size: SheetSize; type: BoardType };

/** In square feet; whole for every size. */
export const sheetArea = (size: SheetSize): number => (SHEETS[size].width * SHEETS[size].length) / 144;

export const boardId = ({ type, size }: Board): string => `board:${type}:${size}`;

/** The size comes last: 4×8 1/2" would read as a length. */
export const boardName = ({ type, size }: Board): string =>
  `${BOARD_TYPES[type].label} ${SHEETS[size].label}`;

/** In inches. Baseboard hides this much bare wall at the floor. */
export const FLOOR_GAP = 1.5;

/** How many courses cover a wall of this height, in inches. */
export const wallCourses = (height: number, size: SheetSize): number =>
  Math.max(1, Math.ceil((height - FLOOR_GAP) / SHEETS[size].width));
