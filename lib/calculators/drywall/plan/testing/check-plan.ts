// Judges a plan by the hanging rules alone. It imports nothing from the planner, and works out each surface afresh,
// in inches, from the plain numbers that describe the room.

const SIZES = { '4x8': 96, '4x9': 108, '4x10': 120, '4x12': 144, '4x14': 168, '4x16': 192, '54x12': 144 };
const sheetOf = (size) => ({ long: SIZES[size], wide: size === '54x12' ? 54 : 48 });

/** `tops` are the heights at the left end, the middle and the right end. */
function facesOf(room) {
  const faces = [];
  const { ceiling } = room;
  if (ceiling) {
    const flat = (length, height, fromRight) => ({
      ...ceiling.covering,
      length,
      tops: [height, height, height],
      fromRight,
      holes: [],
      gap: 0,
    });
    const [short, long] = [ceiling.length, ceiling.width].sort((a, b) => a - b);
    const slope = Math.round(Math.hypot(ceiling.width / 2, ceiling.rise) * 16) / 16;
    if (ceiling.rise) faces.push(flat(ceiling.length, slope, false), flat(ceiling.length, slope, true));
    else faces.push(ceiling.turned ? flat(short, long, false) : flat(long, short, false));
  }
  for (const { length, height, peak, rightHeight = height, bothFaces, holes } of room.walls) {
    const tops = [height, peak ?? (height + rightHeight) / 2, rightHeight];
    const face = { ...room.covering, length, tops, fromRight: false, holes, gap: 1.5 };
    faces.push(face);
    if (!bothFaces) continue;
    const mirrored = holes.map((hole) => ({ ...hole, left: length - hole.right, right: length - hole.left }));
    faces.push({ ...face, tops: [...tops].reverse(), fromRight: true, holes: mirrored });
  }
  return faces;
}

export function ceilingLine({ length, tops: [left, middle, right] }, x) {
  const along = (2 * x) / length;
  return along < 1 ? left + (middle - left) * along : middle + (right - middle) * (along - 1);
}

const inInches = ({ x0, x1, y0, y1 }) => ({ left: x0 / 16, right: x1 / 16, bottom: y0 / 16, top: y1 / 16 });
const holds = (box, x, y) => x > box.left && x < box.right && y > box.bottom && y < box.top;
const ordered = (values) => [...new Set(values)].sort((a, b) => a - b);
const pairs = (items) => items.flatMap((a, at) => items.slice(at + 1).map((b) => [a, b]));

/** Cuts the face along every edge, and looks at each cell. */
function* coverFaults(face, boards) {
  const boxes = [...boards, ...face.holes];
  const xs = ordered([0, face.length / 2, face.length, ...boxes.flatMap((box) => [box.left, box.right])]);
  const ys = ordered([0, face.gap, Math.max(...face.tops), ...boxes.flatMap((box) => [box.bottom, box.top])]);
  const useful = new Set();
  for (let i = 1; i < xs.length; i++) {
    const x = (xs[i - 1] + xs[i]) / 2;
    const column = boards.filter((board) => x > board.left && x < board.right);
    const roof = Math.max(ceilingLine(face, xs[i - 1]), ceilingLine(face, xs[i]));
    for (let j = 1; j < ys.length; j++) {
      const y = (ys[j - 1] + ys[j]) / 2;
      const over = column.filter((board) => holds(board, x, y));
      if (over.length > 1) yield `${over.map(({ letter }) => letter)} overlap`;
      if (ys[j - 1] >= roof - 1e-9 || face.holes.some((hole) => holds(hole, x, y)) || y < face.gap) continue;
      if (over.length) useful.add(over[0]);
      else yield `bare at ${x}, ${y}`;
    }
  }
  for (const { letter, left, right, bottom, top } of boards) {
    if (left < 0 || right > face.length || bottom < 0 || top > Math.max(...face.tops))
      yield `${letter} sticks out`;
    if (
      face.holes.some(
        (hole) => hole.bottom <= bottom && hole.top >= top && hole.left < right && hole.right > left,
      )
    ) {
      yield `${letter} runs through an opening that spans it`;
    }
  }
  for (const board of boards) {
    if (!useful.has(board) && !face.holes.some((hole) => hole.bottom <= face.gap && hole.bottom > 0)) {
      yield `${board.letter} covers nothing that needs board`;
    }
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

function* jointFaults(face, boards, marks) {
  const marked = (joint, fault) =>
    marks.some(
      (mark) =>
        mark.fault === fault &&
        mark.layer === joint.layer &&
        mark.x / 16 === joint.x &&
        mark.y0 / 16 <= joint.bottom &&
        mark.y1 / 16 >= joint.top,
    );
  const joints = jointsOf(boards);
  for (const joint of joints) {
    const { x, bottom, top, sides } = joint;
    const name = `joint ${sides[0].letter}|${sides[1].letter}`;
    if ((face.fromRight ? face.length - x : x) % face.bay) yield `${name} misses the framing`;
    if (sides.some((side) => side.right - side.left < face.bay)) yield `${name} leaves a piece under a bay`;
    const atCorner = face.holes.some(
      (hole) =>
        [hole.left, hole.right].some((side) => Math.abs(side - x) < 4) &&
        [hole.bottom, hole.top].some((edge) => edge >= bottom && edge <= top),
    );
    if (atCorner && !marked(joint, 'corner')) yield `${name} is at an opening's corner, unmarked`;
  }
  for (const [a, b] of pairs(joints)) {
    if (Math.abs(a.x - b.x) >= face.bay) continue;
    const shared = Math.min(a.top, b.top) - Math.max(a.bottom, b.bottom);
    const narrow = a.top - a.bottom < 6 || b.top - b.bottom < 6;
    const linedUp = a.layer === b.layer ? shared === 0 && !narrow : shared > 0;
    if (linedUp && !marked(a, 'stagger') && !marked(b, 'stagger')) yield `joints line up at ${a.x}, unmarked`;
  }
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
  const boxes = pieces.map(({ x0, x1, y0, y1, cutAt: { x, y } }) =>
    inInches({ x0: x, x1: x + x1 - x0, y0: y, y1: y + y1 - y0 }),
  );
  if (!boxes.length) yield `sheet ${number} is unused`;
  if (boxes.some((box) => box.left < 0 || box.bottom < 0 || box.right > long || box.top > wide)) {
    yield `a piece runs off sheet ${number}`;
  }
  if (!snapsApart(boxes)) yield `sheet ${number} can't be cut into its pieces`;
  for (const piece of pieces) {
    const face = faceOf.get(piece);
    if (face?.size !== board.size || face.type !== board.type) yield `${piece.letter} is of the wrong board`;
    if (piece.sheet !== number) yield `${piece.letter} names the wrong sheet`;
  }
}

/** Everything that is wrong with a plan for this room. */
export function planFaults(room, { surfacePlans, sheets }) {
  const faces = facesOf(room);
  if (faces.length !== surfacePlans.length)
    return [`${surfacePlans.length} plans for ${faces.length} surfaces`];
  const faceOf = new Map();
  const faults = faces.flatMap((face, at) => {
    const { pieces, marked } = surfacePlans[at];
    pieces.forEach((piece) => faceOf.set(piece, face));
    const boards = pieces.map((piece) => ({ ...piece, ...inInches(piece) }));
    const layers = Array.from({ length: face.layers }, (_, layer) =>
      boards.filter((board) => board.layer === layer),
    );
    return [
      ...layers.flatMap((layer) => [...coverFaults(face, layer)]),
      ...jointFaults(face, boards, marked),
      ...boards
        .filter((board) => board.narrow !== board.top - board.bottom < 6)
        .map(() => 'a rip is misflagged'),
      ...(layers.flat().length === boards.length ? [] : ['too many layers']),
    ].map((fault) => `surface ${at}: ${fault}`);
  });
  const cut = sheets.flatMap(({ pieces }) => pieces);
  if (cut.length !== faceOf.size || new Set(cut.map(({ letter }) => letter)).size !== cut.length) {
    faults.push('the cut list does not hold each piece once');
  }
  return [...faults, ...sheets.flatMap((sheet) => [...sheetFaults(sheet, faceOf)])];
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
