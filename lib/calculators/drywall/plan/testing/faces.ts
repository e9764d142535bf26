// Each face of a room, in inches, from the plain numbers that describe the room. It imports nothing from the planner.

/** `tops` are the heights at the left end, the middle and the right end. */
export function ceilingLine({ length, tops: [left, middle, right] }, x) {
  const along = (2 * x) / length;
  return along < 1 ? left + (middle - left) * along : middle + (right - middle) * (along - 1);
}

const cornersOf = ({ length, tops: [left, middle, right] }) => [
  [0, 0],
  [0, left],
  [length / 2, middle],
  [length, right],
  [length, 0],
];

/** In the order of hanging. `gap` may be left bare at the floor. */
export function facesOf({ ceiling, walls, covering }) {
  const faces = [];
  if (ceiling) {
    const flat = (kind, length, height, fromRight) =>
      faces.push({
        ...ceiling.covering,
        kind,
        length,
        tops: [height, height, height],
        fromRight,
        holes: [],
        gap: 0,
      });
    const [short, long] = [ceiling.length, ceiling.width].sort((a, b) => a - b);
    const slope = Math.round(Math.hypot(ceiling.width / 2, ceiling.rise) * 16) / 16;
    if (ceiling.outline) {
      flat('ceiling', ceiling.length, ceiling.width, false);
      faces[0].outline = ceiling.outline;
    } else if (ceiling.rise)
      [false, true].forEach((fromRight) => flat('slope', ceiling.length, slope, fromRight));
    else flat('ceiling', ceiling.turned ? short : long, ceiling.turned ? long : short, false);
  }
  for (const { length, height, peak, rightHeight = height, bothFaces, holes, standUp, lifts } of walls) {
    const tops = [height, peak ?? (height + rightHeight) / 2, rightHeight];
    const face = { ...covering, kind: 'wall', length, tops, fromRight: false, holes, gap: 1.5, standUp };
    // `lifts` are how far a stairwell wall's bottom stands above its lowest point, at each end.
    const sloped = ([left, right]) => ({
      outline: [
        [0, left],
        [0, height],
        [length, height],
        [length, right],
      ],
    });
    faces.push({ ...face, ...(lifts && sloped(lifts)) });
    if (!bothFaces) continue;
    const mirrored = holes.map((hole) => ({ ...hole, left: length - hole.right, right: length - hole.left }));
    faces.push({
      ...face,
      tops: [...tops].reverse(),
      fromRight: true,
      holes: mirrored,
      ...(lifts && sloped([...lifts].reverse())),
    });
  }
  return faces.map((face) => ({
    ...face,
    sizes: face.sizes ?? [face.size],
    corners: face.outline ?? cornersOf(face),
  }));
}

const sidesOf = (corners) => corners.map((corner, at) => [corner, corners[(at + 1) % corners.length]]);

export const areaOf = (corners) =>
  Math.abs(sidesOf(corners).reduce((sum, [[ax, ay], [bx, by]]) => sum + ax * by - bx * ay, 0)) / 2;

export const isInside = (corners, x, y) =>
  sidesOf(corners).filter(
    ([[ax, ay], [bx, by]]) => ay > y !== by > y && x < ax + ((bx - ax) * (y - ay)) / (by - ay),
  ).length %
    2 ===
  1;

/** The area that a polygon has inside a box. */
export function areaWithin(corners, { left, right, bottom, top }) {
  const limits = [
    [0, left, 1],
    [0, right, -1],
    [1, bottom, 1],
    [1, top, -1],
  ];
  return areaOf(
    limits.reduce(
      (kept, [axis, limit, way]) =>
        sidesOf(kept).flatMap(([a, b]) => {
          const [inA, inB] = [a, b].map((corner) => (corner[axis] - limit) * way >= 0);
          const share = (limit - a[axis]) / (b[axis] - a[axis]);
          return [
            ...(inA ? [a] : []),
            ...(inA === inB ? [] : [a.map((start, at) => start + (b[at] - start) * share)]),
          ];
        }),
      corners,
    ),
  );
}
