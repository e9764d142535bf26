// Judges a plan by the hanging rules alone. It imports nothing from the planner, and works out each surface afresh,
// in inches, from the plain numbers that describe the room.

import { areaWithin, facesOf, isInside } from './faces';

function sheetOf(size) {
  const [wide, long] = size.split('x').map(Number);
  return { long: long * 12, wide: wide === 54 ? 54 : wide * 12 };
}

const inInches = ({ x0, x1, y0, y1 }) => ({ left: x0 / 16, right: x1 / 16, bottom: y0 / 16, top: y1 / 16 });
const holds = (box, x, y) => x > box.left && x < box.right && y > box.bottom && y < box.top;
const ordered = (values) => [...new Set(values)].sort((a, b) => a - b);
const pairs = (items) => items.flatMap((a, at) => items.slice(at + 1).map((b) => [a, b]));

const turned = ({ left, right, bottom, top, ...rest }) => ({
  ...rest,
  left: bottom,
  right: top,
  bottom: left,
  top: right,
});

/** Whether bare framing would show here: over the baseboard, and more than 1/2" from any edge or opening. */
const shows = (face, x, y) =>
  y > face.gap &&
  [0, 0.51, -0.51].every((dx) =>
    [0, 0.51, -0.51].every(
      (dy) =>
        isInside(face.corners, x + dx, y + dy) && !face.holes.some((hole) => holds(hole, x + dx, y + dy)),
    ),
  );

const samples = (from, to) => [from + 0.001, (from + to) / 2, to - 0.001];

/** Cuts the face along every edge, and looks at each cell. */
function* coverFaults(face, boards) {
  const boxes = [...boards, ...face.holes];
  const xs = ordered([...face.corners.map(([x]) => x), ...boxes.flatMap((box) => [box.left, box.right])]);
  const ys = ordered([
    face.gap,
    ...face.corners.map(([, y]) => y),
    ...boxes.flatMap((box) => [box.bottom, box.top]),
  ]);
  const useful = new Set();
  for (let i = 1; i < xs.length; i++) {
    const x = (xs[i - 1] + xs[i]) / 2;
    const column = boards.filter((board) => x > board.left && x < board.right);
    for (let j = 1; j < ys.length; j++) {
      const cell = { left: xs[i - 1], right: xs[i], bottom: ys[j - 1], top: ys[j] };
      const y = (cell.bottom + cell.top) / 2;
      const over = column.filter((board) => holds(board, x, y));
      if (over.length > 1) yield `${over.map(({ letter }) => letter)} overlap`;
      if (face.holes.some((hole) => holds(hole, x, y)) || useful.has(over[0])) continue;
      if (over.length && areaWithin(face.corners, cell) > 1e-9) useful.add(over[0]);
      const bare = (along) => samples(cell.bottom, cell.top).some((up) => shows(face, along, up));
      if (!over.length && samples(cell.left, cell.right).some(bare)) yield `bare at ${x}, ${y}`;
    }
  }
  for (const board of boards) {
    const { letter, left, right, bottom, top } = board;
    if (left < 0 || right > face.length || bottom < 0 || top > Math.max(...face.tops))
      yield `${letter} sticks out`;
    const [lying, holes] = face.standUp ? [turned(board), face.holes.map(turned)] : [board, face.holes];
    const spans = (hole) =>
      hole.bottom <= lying.bottom &&
      hole.top >= lying.top &&
      hole.left < lying.right &&
      hole.right > lying.left;
    if (holes.some(spans)) yield `${letter} runs through an opening that spans it`;
    if (!useful.has(board)) yield `${letter} covers nothing that needs board`;
    const least = Math.min(right - left, top - bottom);
    if (least <= 0.5) yield `${letter} is a sliver`;
    if (board.narrow !== least < 6) yield `${letter} is misflagged`;
    const isPlain =
      face.tops.every((each) => each === face.tops[0] && each > 48) && !face.outline && !face.holes.length;
    if (isPlain && !face.standUp && top - bottom < (face.kind === 'wall' ? 3 : 6))
      yield `${letter} is too thin to hang`;
  }
}

const jointsOf = (boards) =>
  boards.flatMap((a) =>
    boards
      .filter((b) => a.layer === b.layer && a.right === b.left && a.bottom < b.top && b.bottom < a.top)
      .map((b) => ({
        x: a.right,
        layer: a.layer,
        bottom: Math.max(a.bottom, b.bottom),
        top: Math.min(a.top, b.top),
        sides: [a, b],
      })),
  );

const isOnFraming = (face, x) => (face.fromRight ? face.length - x : x) % face.bay === 0;

const isAtCorner = (holes, { x, bottom, top }) =>
  holes.some(
    (hole) =>
      [hole.left, hole.right].some((side) => Math.abs(side - x) < 4) &&
      [hole.bottom, hole.top].some((edge) => edge >= bottom && edge <= top),
  );

const isMarked = (marks, joint, fault) =>
  marks.some(
    (mark) =>
      mark.fault === fault &&
      mark.layer === joint.layer &&
      mark.left === joint.x &&
      mark.right === joint.x &&
      mark.bottom <= joint.bottom &&
      mark.top >= joint.top,
  );

/** The long edges of stood-up sheets. */
function* seamFaults(face, boards, marks) {
  for (const seam of jointsOf(boards)) {
    if (!isOnFraming(face, seam.x)) yield `the seam at ${seam.x} misses the framing`;
    if (isAtCorner(face.holes, seam) && !isMarked(marks, seam, 'corner'))
      yield `the seam at ${seam.x} is at a corner, unmarked`;
  }
}

/** Given as they lie, with the sheets' length from left to right. A stood-up wall's joints land on blocking. */
function* jointFaults(face, boards, marks) {
  const marked = (joint, fault) => isMarked(marks, joint, fault);
  const [bay, holes] = face.standUp ? [12, face.holes.map(turned)] : [face.bay, face.holes];
  const joints = jointsOf(boards);
  for (const joint of joints) {
    const { x, sides } = joint;
    const name = `joint ${sides[0].letter}|${sides[1].letter}`;
    if (!face.standUp && !isOnFraming(face, x)) yield `${name} misses the framing`;
    // Only a 5' sheet on 24" framing can be left with no better stud.
    const isForced = face.sizes.includes('3x5') && bay === 24 && sides[1].right - sides[0].left > 60;
    if (!isForced && sides.some((side) => side.right - side.left < bay))
      yield `${name} leaves a piece under a bay`;
    if (isAtCorner(holes, joint) && !marked(joint, 'corner'))
      yield `${name} is at an opening's corner, unmarked`;
  }
  for (const [a, b] of pairs(joints)) {
    if (Math.abs(a.x - b.x) >= bay) continue;
    const shared = Math.min(a.top, b.top) - Math.max(a.bottom, b.bottom);
    const narrow = a.top - a.bottom < 6 || b.top - b.bottom < 6;
    const linedUp = a.layer === b.layer ? shared === 0 && !narrow : shared > 0;
    if (linedUp && !marked(a, 'stagger') && !marked(b, 'stagger')) yield `joints line up at ${a.x}, unmarked`;
  }
}

/** Given as they lie. No joint is made to save board, except one in a course of one size that needs a joint anyway. */
function* spareJointFaults(face, boards) {
  const [{ board } = {}] = boards;
  if (!board) return;
  const sheets = face.sizes.map(sheetOf).filter(({ wide }) => wide === sheetOf(board.size).wide);
  const longest = Math.max(...sheets.map(({ long }) => long));
  const joints = jointsOf(boards).map(({ sides }) => sides);
  const endOf = (piece, side) => {
    const next = joints.find((sides) => sides[1 - side] === piece)?.[side];
    return next ? endOf(next, side) : piece;
  };
  for (const [a, b] of joints) {
    const mayUseOffcuts = face.sizes.length === 1 && !face.standUp;
    const [first, last] = mayUseOffcuts ? [endOf(a, 0), endOf(b, 1)] : [a, b];
    if (last.right - first.left <= longest) yield `one sheet would span ${first.letter} to ${last.letter}`;
  }
}

/** Each splice in stood-up sheets has a block behind it wherever it crosses the wall, and each block has a splice. */
function* blockingFaults(face, boards, blocks) {
  const splices = face.standUp ? jointsOf(boards.map(turned)) : [];
  const isOn = (block, { x: y, bottom: left, top: right }) =>
    block.y / 16 === y && block.x0 / 16 < right && block.x1 / 16 > left;
  for (const splice of splices) {
    for (let x = splice.bottom + 0.25; x < splice.top; x += 2) {
      const isBacked = blocks.some((block) => isOn(block, { ...splice, bottom: x - 0.01, top: x + 0.01 }));
      if (!isBacked && shows(face, x, splice.x)) yield `no blocking at ${x}, ${splice.x}`;
    }
  }
  for (const block of blocks) {
    const ends = [block.x0 / 16, block.x1 / 16];
    if (!splices.some((splice) => isOn(block, splice))) yield `the block at ${ends[0]} backs no joint`;
    if (
      ends[1] - ends[0] > face.bay ||
      !ends.every((x) => x === 0 || x === face.length || isOnFraming(face, x))
    )
      yield `the block at ${ends[0]} is not between two studs`;
  }
}

/** A room's walls take one width, and a ceiling takes 54" board only when it is offered no other. */
function* widthFaults(faceOf) {
  const widths = new Set();
  for (const [{ letter, board }, { kind, type, sizes }] of faceOf) {
    const { wide } = sheetOf(board.size);
    if (kind === 'wall' && type !== 'backer') widths.add(wide);
    if (kind !== 'wall' && wide === 54 && sizes.some((size) => sheetOf(size).wide !== 54))
      yield `${letter} is 54" board on a ceiling`;
  }
  if (widths.size > 1) yield 'the walls are in two widths';
}

/** Whether straight cuts from edge to edge, as scoring and snapping makes, can part all the boxes. */
function snapsApart(boxes) {
  if (boxes.length < 2) return true;
  return [
    ['left', 'right'],
    ['bottom', 'top'],
  ].some(([near, far]) =>
    boxes.some((edge) => {
      const before = boxes.filter((box) => box[far] <= edge[far]);
      const after = boxes.filter((box) => box[near] >= edge[far]);
      return (
        after.length &&
        before.length + after.length === boxes.length &&
        snapsApart(before) &&
        snapsApart(after)
      );
    }),
  );
}

function* sheetFaults({ number, board, pieces }, faceOf) {
  const { long, wide } = sheetOf(board.size);
  const boxes = pieces.map((piece) => {
    const {
      x0,
      x1,
      y0,
      y1,
      cutAt: { x, y },
    } = piece;
    const [along, across] = faceOf.get(piece)?.standUp ? [y1 - y0, x1 - x0] : [x1 - x0, y1 - y0];
    return inInches({ x0: x, x1: x + along, y0: y, y1: y + across });
  });
  if (!boxes.length) yield `sheet ${number} is unused`;
  if (boxes.some((box) => box.left < 0 || box.bottom < 0 || box.right > long || box.top > wide)) {
    yield `a piece runs off sheet ${number}`;
  }
  if (!snapsApart(boxes)) yield `sheet ${number} can't be cut into its pieces`;
  for (const piece of pieces) {
    const face = faceOf.get(piece);
    if (!face?.sizes.includes(board.size) || face.type !== board.type)
      yield `${piece.letter} is of the wrong board`;
    if (piece.sheet !== number) yield `${piece.letter} names the wrong sheet`;
  }
}

/** Everything that is wrong with a plan for this room. */
export function planFaults(room, { surfacePlans, sheets, buttJoints }) {
  const faces = facesOf(room);
  if (faces.length !== surfacePlans.length)
    return [`${surfacePlans.length} plans for ${faces.length} surfaces`];
  const faceOf = new Map();
  let taped = 0;
  const faults = faces.flatMap((face, at) => {
    const { pieces, marked, blocking } = surfacePlans[at];
    pieces.forEach((piece) => faceOf.set(piece, face));
    const [boards, marks] = [pieces, marked].map((boxes) =>
      boxes.map((box) => ({ ...box, ...inInches(box) })),
    );
    const [lying, lyingMarks] = [boards, marks].map((boxes) => (face.standUp ? boxes.map(turned) : boxes));
    const layers = Array.from({ length: face.layers }, (_, layer) =>
      boards.filter((board) => board.layer === layer),
    );
    taped += jointsOf(lying).filter(({ layer }) => layer === face.layers - 1).length;
    return [
      ...layers.flatMap((layer) => [...coverFaults(face, layer)]),
      ...jointFaults(face, lying, lyingMarks),
      ...spareJointFaults(face, lying),
      ...blockingFaults(face, boards, blocking),
      ...(face.standUp ? seamFaults(face, boards, marks) : []),
      ...(layers.flat().length === boards.length ? [] : ['too many layers']),
    ].map((fault) => `surface ${at}: ${fault}`);
  });
  const cut = sheets.flatMap(({ pieces }) => pieces);
  if (cut.length !== faceOf.size || new Set(cut.map(({ letter }) => letter)).size !== cut.length)
    faults.push('the cut list does not hold each piece once');
  if (taped !== buttJoints) faults.push(`${buttJoints} butt joints are claimed for ${taped}`);
  return [...faults, ...widthFaults(faceOf), ...sheets.flatMap((sheet) => [...sheetFaults(sheet, faceOf)])];
}

/**
 * By trying every set of joints: the fewest joints at corners, and then the fewest lined up, that a level wall
 * of two full courses can have. Its openings must not span a course.
 */
export function leastFaults({ length, holes }, { size, bay }) {
  const { long } = sheetOf(size);
  const ways = (from) => {
    const found = length - from <= long ? [[]] : [];
    for (let x = from + bay; x <= Math.min(from + long, length - bay); x += bay) {
      found.push(...ways(x).map((rest) => [x, ...rest]));
    }
    return found;
  };
  const atCorners = (joints, bottom) =>
    joints.filter((x) =>
      holes.some(
        (hole) =>
          hole.bottom < bottom + 52 &&
          hole.top > bottom - 4 &&
          [hole.left, hole.right].some((side) => Math.abs(side - x) < 4),
      ),
    ).length;
  let least = { corner: Infinity, stagger: Infinity };
  const all = ways(0);
  for (const upper of all) {
    for (const lower of all) {
      const corner = atCorners(upper, 48) + atCorners(lower, 0);
      const stagger = upper.filter((x) => lower.includes(x)).length;
      if ((corner - least.corner || stagger - least.stagger) < 0) least = { corner, stagger };
    }
  }
  return least;
}
