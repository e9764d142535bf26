// A hanger who reads no cut list, as a model of trade habit. It uses none of the planner's code. Sizes are in inches.

const [WIDTH, BAY, DOOR, BARE, BASEBOARD] = [48, 16, 32, 0.5, 1.5];

/** The fewest pieces for a stretch. A joint ends the longest piece that lands on framing and leaves two bays. */
function piecesFor(from, to, height, longest) {
  if (to - from <= BARE) return [];
  if (to - from - BARE <= longest) return [{ length: to - from - BARE, height }];
  const joint = Math.floor(Math.min(from + longest, to - 2 * BAY) / BAY) * BAY;
  return [{ length: joint - from, height }, ...piecesFor(joint, to, height, longest)];
}

function coursesAcross(size, bare) {
  const courses = [];
  for (let left = size; left > bare; left -= WIDTH) courses.push(Math.min(left, WIDTH));
  return courses;
}

/** A room has one door, or two if it is over 10' long. Each is in a wall of its own, wherever `random` puts it. */
function piecesOf({ length, width, height }, longest, random) {
  const walls = [length, width, length, width];
  const wide = [0, 1, 2, 3].filter((at) => walls[at] >= DOOR + 6);
  const withDoor = Array.from({ length: length > 120 ? 2 : 1 }, () =>
    wide.splice(Math.floor(random() * wide.length), 1),
  ).flat();
  return [
    ...coursesAcross(width, BARE).flatMap((course) => piecesFor(0, length, course, longest)),
    ...walls.flatMap((wall, at) =>
      coursesAcross(height, BASEBOARD).flatMap((course, row, { length: rows }) => {
        if (row < rows - 1 || !withDoor.includes(at)) return piecesFor(0, wall, course, longest);
        const jamb = 3 + Math.round(random() * (wall - DOOR - 6));
        return [...piecesFor(0, jamb, course, longest), ...piecesFor(jamb + DOOR, wall, course, longest)];
      }),
    ),
  ];
}

const isCloset = ({ label = '', length, width }) =>
  /closet|pantry|linen/i.test(label) || length * width <= 32 * 144;
const area = ({ length, height }) => length * height;

/** How many sheets he runs short on one floor. `stack` counts the sheets of each length. */
export function sheetsShort(rooms, stack, random) {
  const left = { ...stack };
  const lengths = Object.keys(left)
    .map(Number)
    .sort((a, b) => a - b);
  let short = 0;

  function newSheet(piece) {
    const reaching = lengths.filter((length) => length >= piece.length);
    const length = reaching.find((each) => left[each] > 0);
    if (length) left[length]--;
    else short++;
    return { length: length ?? reaching[0], height: WIDTH };
  }

  function hang(room, offcuts) {
    for (const piece of piecesOf(room, lengths.at(-1), random).sort((a, b) => b.length - a.length)) {
      const at = offcuts
        .sort((a, b) => area(a) - area(b))
        .findIndex(({ length, height }) => length >= piece.length && height >= piece.height);
      const [from] = at < 0 ? [newSheet(piece)] : offcuts.splice(at, 1);
      const rest = [
        { length: from.length - piece.length, height: from.height },
        { length: piece.length, height: from.height - piece.height },
      ];
      offcuts.push(...rest.filter(({ length, height }) => length >= 16 && height >= 12));
    }
    return offcuts;
  }

  const onTheFloor = rooms.filter((room) => !isCloset(room)).flatMap((room) => hang(room, []));
  for (const closet of rooms.filter(isCloset)) hang(closet, onTheFloor);
  return short;
}
