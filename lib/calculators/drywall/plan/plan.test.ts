import fc from 'fast-check';

import { planRoom } from '../surfaces';
import { formOf, jobFrom } from '../testing/forms';
import { leastFaults, planFaults } from './testing/check-plan';
import { anyRoom, crowdedWall } from './testing/rooms';

const RUNS = { seed: Number(process.env.SEED ?? 3), numRuns: Number(process.env.RUNS ?? 150) };
const BOARD = { size: '4x8', type: 'regular', layers: 1, bay: 16 };

const planOf = (room) => planRoom(jobFrom(formOf(room)));
const oneWall = (wall, covering = {}) => ({
  walls: [{ holes: [], ...wall }],
  covering: { ...BOARD, ...covering },
});
const sizes = ({ pieces }) => pieces.map(({ x0, x1, y0, y1 }) => `${(x1 - x0) / 16}×${(y1 - y0) / 16}`);
const seams = ({ pieces }, layer = 0) => [
  ...new Set(pieces.filter((piece) => piece.layer === layer).map(({ y0 }) => y0 / 16)),
];

describe('any plan', () => {
  it('covers each surface once, from pieces that fit their sheets, and keeps the joint rules', () => {
    fc.assert(
      fc.property(anyRoom, (room) => {
        expect(planFaults(room, planOf(room))).toEqual([]);
      }),
      RUNS,
    );
  });

  it('breaks a rule only when it must, and gives up stagger before corner clearance', () => {
    const met = { corner: 0, stagger: 0 };
    fc.assert(
      fc.property(crowdedWall, (wall) => {
        const room = oneWall(wall, { bay: 24 });
        const plan = planOf(room);
        const count = (fault) => plan.surfacePlans[0].marked.filter((joint) => joint.fault === fault).length;
        const marks = { corner: count('corner'), stagger: count('stagger') };
        expect(planFaults(room, plan)).toEqual([]);
        expect(marks).toEqual(leastFaults(wall, room.covering));
        met.corner += marks.corner;
        met.stagger += marks.stagger;
      }),
      RUNS,
    );
    expect(met.corner).toBeGreaterThan(0);
    expect(met.stagger).toBeGreaterThan(0);
  });
});

describe('the checker', () => {
  const room = oneWall({ length: 144, height: 96, holes: [{ left: 62, right: 78, bottom: 60, top: 80 }] });
  const moveJoint = ({ surfacePlans: [{ pieces }] }, inches) => (pieces[0].x1 = pieces[1].x0 = inches * 16);

  it.each([
    ['bare', (plan) => plan.surfacePlans[0].pieces.pop()],
    ['overlap', (plan) => (plan.surfacePlans[0].pieces[0].x1 += 1)],
    ['misses the framing', (plan) => moveJoint(plan, 90)],
    ['corner', (plan) => moveJoint(plan, 64)],
    ['line up', (plan) => moveJoint(plan, plan.surfacePlans[0].pieces[2].x1 / 16)],
    ['runs off', (plan) => (plan.sheets[0].pieces[0].cutAt.y += 1)],
    [
      "can't be cut",
      (plan) => plan.sheets.forEach(({ pieces }) => pieces.forEach(({ cutAt }) => (cutAt.x = 0))),
    ],
  ])('reports "%s"', (fault, spoil) => {
    const plan = planOf(room);
    expect(planFaults(room, plan)).toEqual([]);
    spoil(plan);
    expect(planFaults(room, plan).join()).toContain(fault);
  });
});

describe('courses', () => {
  it('leave up to 1 1/2" bare at the floor, and flag a strip under 6"', () => {
    const drawn = (height) => planOf(oneWall({ length: 96, height })).surfacePlans[0];
    expect(seams(drawn(97.125))).toEqual([49.125, 1.125]);
    expect(seams(drawn(97.5))).toEqual([49.5, 1.5]);
    expect(drawn(97.5625).pieces.map(({ narrow }) => narrow)).toEqual([false, false, true]);
    expect(drawn(102).pieces.map(({ narrow }) => narrow)).toEqual([false, false, false]);
  });

  it('stop at a door below its head, and hang over it above', () => {
    const door = { left: 30, right: 62, bottom: 0, top: 82 };
    expect(sizes(planOf(oneWall({ length: 96, height: 96, holes: [door] })).surfacePlans[0])).toEqual([
      '96×48',
      '30×48',
      '34×48',
    ]);
  });

  it("keep a seam at a gable's plate", () => {
    expect(seams(planOf(oneWall({ length: 192, height: 96, peak: 160 })).surfacePlans[0])).toEqual([
      144, 96, 48, 0,
    ]);
  });

  it("put the base layer's long seams under the middle of the face layer's sheets", () => {
    const [drawing] = planOf(oneWall({ length: 96, height: 96 }, { layers: 2 })).surfacePlans;
    expect([seams(drawing, 0), seams(drawing, 1)]).toEqual([
      [72, 24, 0],
      [48, 0],
    ]);
  });
});

describe('sheets', () => {
  it("hang a 12' wall from three 4×8s with two end joints, or two whole 4×12s", () => {
    const eights = planOf(oneWall({ length: 144, height: 96 }));
    expect(eights.sheets).toHaveLength(3);
    expect(sizes(eights.surfacePlans[0])).toEqual(['96×48', '48×48', '48×48', '96×48']);
    expect(sizes(planOf(oneWall({ length: 144, height: 96 }, { size: '4x12' })).surfacePlans[0])).toEqual([
      '144×48',
      '144×48',
    ]);
  });

  it('pass offcuts between surfaces of the same board only', () => {
    const ceiling = (type) => ({ length: 48, width: 48, rise: 0, covering: { ...BOARD, type } });
    const room = oneWall({ length: 48, height: 48 });
    expect(planOf({ ...room, ceiling: ceiling('regular') }).sheets).toHaveLength(1);
    expect(planOf({ ...room, ceiling: ceiling('typeX') }).sheets).toHaveLength(2);
  });
});

describe('limits', () => {
  it('leave out a surface of over 400 sheets, and draw the rest', () => {
    const { surfacePlans, tooLarge } = planRoom(jobFrom({ length: "120'", width: "110'", ceiling: 'yes' }));
    expect(tooLarge.map(({ surface, limit }) => [surface.name, limit])).toEqual([['Ceiling', 'surface']]);
    expect(surfacePlans).toHaveLength(4);
  });

  it('stop drawing at 2,000 sheets in all', () => {
    const walls = Array.from({ length: 10 }, () => ({ length: "1000'", height: "8'" }));
    const { surfacePlans, tooLarge } = planRoom(jobFrom({ mode: 'walls', walls }));
    expect([surfacePlans.length, tooLarge.map(({ limit }) => limit)]).toEqual([8, ['plan', 'plan']]);
  });
});
