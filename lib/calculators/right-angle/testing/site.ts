import fc from 'fast-check';

// A job site in coordinates, which knows nothing of the app but its words.

export const distance = (p, q) => Math.hypot(p.x - q.x, p.y - q.y);

export function inchesIn(text) {
  if (/^\d+\.\d+'$/.test(text)) return parseFloat(text) * 12;
  const [, feet = 0, whole = 0, top = 0, bottom = 1] =
    /^(?:(\d+)' ?)?(?:(\d+)(?: |"))?(?:(\d+)\/(\d+)")?$/.exec(text);
  return feet * 12 + Number(whole) + top / bottom;
}

export const rowsOf = ({ results }, title) =>
  results.sections.find((section) => section.title === title)?.rows ?? [];

/** Link fields from a walk such as `48 left 30 left`. */
export const outline = (walk, more = {}) => ({
  mode: 'outline',
  ...Object.fromEntries(
    walk.split(' ').map((word, at) => [`sides.${at >> 1}.${at % 2 ? 'turn' : 'length'}`, word]),
  ),
  ...more,
});

export const letter = (at) => String.fromCharCode(65 + (at % 26)) + (at < 26 ? '' : '2');

/** A polygon as link fields, and its corners as seen from its first side. */
function walked(points) {
  const way = (at) => {
    const [from, to] = [points[at % points.length], points[(at + 1) % points.length]];
    return { angle: Math.atan2(to.y - from.y, to.x - from.x), length: distance(from, to) };
  };
  const fields = { mode: 'outline' };
  points.forEach((_, at) => {
    const turn = ((((way(at + 1).angle - way(at).angle) * 180) / Math.PI + 540) % 360) - 180;
    fields[`sides.${at}.length`] = `${way(at).length.toFixed(8)}"`;
    fields[`sides.${at}.turn`] = `${turn > 0 ? 'left' : 'right'}${Math.abs(turn).toFixed(6)}`;
  });
  const [cos, sin] = [Math.cos(way(0).angle), Math.sin(way(0).angle)];
  const corners = points.map(({ x, y }) => {
    const [dx, dy] = [x - points[0].x, y - points[0].y];
    return { x: dx * cos + dy * sin, y: dy * cos - dx * sin };
  });
  return { fields, corners };
}

const share = fc.integer({ min: 0, max: 1000 }).map((at) => at / 1000);
const quarters = (inches) => Math.round(inches * 4) / 4;

/** Up to 100' each way, with 4 to 40 sides: bays of any width that jog in and out, walked from any corner, either way. */
export const footprints = fc
  .record({
    bays: fc.array(fc.tuple(share, share, share), { minLength: 1, maxLength: 10, size: 'max' }),
    width: fc.integer({ min: 20, max: 100 }),
    depth: fc.integer({ min: 12, max: 100 }),
    start: fc.nat(),
    mirrored: fc.boolean(),
    clipped: fc.boolean(),
  })
  .map(({ bays, width, depth, start, mirrored, clipped }) => {
    const total = bays.reduce((sum, [wide]) => sum + 0.5 + wide, 0);
    const [near, far] = [[], []];
    let x = 0;
    for (const [wide, front, back] of bays) {
      const next = x + quarters((width * 12 * (0.5 + wide)) / total);
      for (const [edge, y] of [
        [near, Math.round(front * depth * 0.4) * 12],
        [far, Math.round(depth * (1 - back * 0.4)) * 12],
      ]) {
        if (edge.at(-1)?.y === y) edge.pop();
        else edge.push({ x, y });
        edge.push({ x: next, y });
      }
      x = next;
    }
    const points = [...near, ...far.reverse()];
    const [first] = points;
    if (clipped && points.length < 40) points.splice(0, 1, { ...first, y: first.y + 6 }, { ...first, x: 6 });
    const turned = [...points.slice(start % points.length), ...points.slice(0, start % points.length)];
    return walked(turned.map((point) => ({ ...point, y: mirrored ? -point.y : point.y })));
  });

/** 3 to 12 corners at any angles round a middle, up to 90' across, walked either way. */
export const angledFootprints = fc
  .record({
    spokes: fc.array(fc.tuple(share, share), { minLength: 3, maxLength: 12, size: 'max' }),
    radius: fc.integer({ min: 8, max: 45 }),
    mirrored: fc.boolean(),
  })
  .map(({ spokes, radius, mirrored }) =>
    spokes.map(([swing, reach], at) => {
      const angle = ((at + 0.4 * swing) * 2 * Math.PI) / spokes.length;
      const inches = radius * 12 * (0.6 + 0.4 * reach);
      return { x: inches * Math.cos(angle), y: inches * Math.sin(angle) * (mirrored ? -1 : 1) };
    }),
  )
  .map(walked)
  .filter(({ fields }) => !Object.values(fields).some((text) => /^(left|right)0\./.test(text)));

const nameIn = (label) =>
  label.endsWith('Lot pins') ? 'Pin 2' : /(\w+(?: (?:out|in)(?: \d)?)?)$/.exec(label)[1];

/**
 * Sets every stake as the list says, each from the stakes as they were really set. The first two lie along x.
 * `misread` is added to each pull, and a pull that is given for the slope lies along it, between the `heights`.
 */
export function followList(calculation, { misread = () => 0, heights = {} } = {}) {
  const stakes = {};
  const inside = /on your (left|right) facing from A to B/.exec(calculation.results.sentence)[1];
  for (const { label, value } of rowsOf(calculation, 'Stake-out')) {
    const name = nameIn(label);
    const [first, second] = value
      .split(/\. /)[0]
      .split(', ')
      .map((pull) => {
        const [, level, from, sloped] = /^(.+) from (.+?)(?: \((.+) on the slope\))?$/.exec(pull);
        const tape = inchesIn(sloped ?? level) + misread();
        return { from, run: sloped ? Math.sqrt(tape ** 2 - (heights[name] - heights[from]) ** 2) : tape };
      });
    if (!Object.keys(stakes).length) {
      Object.assign(stakes, { [first.from]: { x: 0, y: 0 }, [name]: { x: first.run, y: 0 } });
      continue;
    }
    const [, way, other] = /, (toward|away from) (.+?)\./.exec(value) ?? [];
    const [p, q] = [stakes[first.from], stakes[second?.from ?? other]];
    const apart = distance(p, q);
    const side = (/On your (left|right)/.exec(value)?.[1] ?? inside) === 'left' ? 1 : -1;
    const along = second
      ? (apart ** 2 + first.run ** 2 - second.run ** 2) / (2 * apart)
      : first.run * (way === 'toward' ? 1 : -1);
    const aside = second ? side * Math.sqrt(Math.max(0, first.run ** 2 - along ** 2)) : 0;
    const [dx, dy] = [(q.x - p.x) / apart, (q.y - p.y) / apart];
    stakes[name] = { x: p.x + along * dx - aside * dy, y: p.y + along * dy + aside * dx };
  }
  return stakes;
}

/** The stakes whose own step says that they may land past the tolerance. */
export const flaggedIn = (calculation) =>
  rowsOf(calculation, 'Stake-out').flatMap(({ label, value }) =>
    value.includes('Can land') ? nameIn(label) : [],
  );
