import fc from 'fast-check';

import { planSurfaces } from '.';
import { leastFaults, planFaults } from './testing/check-plan';
import { anyRoom, crowdedWall, shapedRoom } from './testing/rooms';
import { BOARD, boxRoom, oneCeiling, oneWall, planOf, surfacesFor, YARD } from './testing/surfaces';
import { asHung, layoutOf } from './ticks';

const RUNS = { seed: Number(process.env.SEED ?? 3), numRuns: Number(process.env.RUNS ?? 100) };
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

  it('does so for outlines, mixed lengths and stood-up sheets', () => {
    fc.assert(
      fc.property(shapedRoom, (room) => {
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

describe('rooms that a long search once faulted', () => {
  const notched = [
    [0, 0],
    [0, 102],
    [260, 102],
    [260, 62.25],
    [370, 62.25],
    [370, 0],
    [196.25, 0],
    [196.25, 48.0625],
    [173.75, 48.0625],
    [173.75, 0],
  ];

  it.each([
    [
      'keep no joint that a moved neighbour made needless',
      oneCeiling({ length: 370, width: 102, outline: notched }, { sizes: ['4x10', '4x16'], bay: 24 }),
    ],
    [
      'end a shallow rake without a sliver',
      oneWall(
        { length: 256, height: 29.75, rightHeight: 37.5625, bothFaces: true },
        { type: 'backer', size: '3x5' },
      ),
    ],
  ])('%s', (_, room) => {
    expect(planFaults(room, planOf(room))).toEqual([]);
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

  it('reports a needless joint, missing blocking, and 54" board out of place', () => {
    const offered = (sizes, planned = room) => ({ ...planned, covering: { ...BOARD, sizes } });
    expect(planFaults(offered(['4x12']), planOf(room)).join()).toContain('one sheet would span');

    const tall = oneWall({ length: 48, height: 120, standUp: true });
    const spliced = planOf(tall);
    spliced.surfacePlans[0].blocking.pop();
    expect(planFaults(tall, spliced).join()).toContain('no blocking at');

    const box = boxRoom(120, 96, 108, { sizes: ['4x12', '54x12'] });
    const [wide, narrow] = ['54x12', '4x12'].map((size) => planOf(boxRoom(120, 96, 108, { size })));
    expect(planFaults(box, wide).join()).toContain('54" board on a ceiling');
    narrow.surfacePlans[1] = wide.surfacePlans[1];
    expect(planFaults(box, narrow).join()).toContain('two widths');
  });
});

describe('courses', () => {
  it('leave up to 1 1/2" bare at the floor, and flag a strip under 6"', () => {
    const drawn = (height) => planOf(oneWall({ length: 96, height })).surfacePlans[0];
    expect(seams(drawn(97.125))).toEqual([49.125, 1.125]);
    expect(seams(drawn(97.5))).toEqual([49.5, 1.5]);
    expect(drawn(100).pieces.map(({ narrow }) => narrow)).toEqual([false, false, true]);
    expect(drawn(102).pieces.map(({ narrow }) => narrow)).toEqual([false, false, false]);
  });

  it('are ripped at both edges rather than leave a strip too thin to hang', () => {
    expect(seams(planOf(oneWall({ length: 96, height: 97.5625 })).surfacePlans[0])).toEqual([54, 6, 0]);
    const ceiling = planOf(oneCeiling({ length: 192, width: 146 }, { size: '4x16' }));
    expect(sizes(ceiling.surfacePlans[0])).toEqual(['192×38', '192×48', '192×48', '192×12']);
  });

  it('leave a ceiling\'s last 1/4" for the wall board to hide', () => {
    const plan = planOf(oneCeiling({ length: 192, width: 144.25 }, { size: '4x16' }));
    expect(sizes(plan.surfacePlans[0])).toEqual(['192×48', '192×48', '192×48']);
  });

  it('leave no thin leg on a piece that turns an inside corner', () => {
    // Seams at 48 and 96 would leave a leg of 1" along the side at 97.
    const outline = [
      [0, 0],
      [0, 144],
      [96, 144],
      [96, 97],
      [192, 97],
      [192, 0],
    ];
    const { pieces } = planOf(oneCeiling({ length: 192, width: 144, outline }, { size: '4x16' }))
      .surfacePlans[0];
    expect(pieces.filter(({ y0 }) => y0 / 16 < 97 && y0 / 16 > 91)).toEqual([]);
  });

  it('flag a thin piece between a door and a corner, and leave out one that the casing hides', () => {
    const beside = (left) =>
      planOf(oneWall({ length: 96, height: 96, holes: [{ left, right: left + 32, bottom: 0, top: 82 }] }))
        .surfacePlans[0];
    expect(beside(3).pieces.map(({ narrow }) => narrow)).toEqual([false, true, false]);
    expect(sizes(beside(0.25))).toEqual(['96×48', '63.75×48']);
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
  it("hang a 12' wall from three 4×8s with two butt joints, or two whole 4×12s", () => {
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

const bought = ({ sheets }) => sheets.map(({ board }) => board.size).sort();

describe('mixed lengths', () => {
  it('hang a 15\' 6" × 13\' 4" bedroom from eight 16s and four 14s, with no butt joint', () => {
    const plan = planOf(boxRoom(186, 160, 96, { sizes: YARD }));
    expect(bought(plan)).toEqual([...Array(4).fill('4x14'), ...Array(8).fill('4x16')]);
    expect(plan.buttJoints).toBe(0);
  });

  it('take the fewest butt joints that the longest sheet allows', () => {
    fc.assert(
      fc.property(fc.integer({ min: 20, max: 360 }), (length) => {
        expect(planOf(oneWall({ length, height: 96 }, { sizes: YARD })).buttJoints).toBe(
          length > 192 ? 2 : 0,
        );
      }),
      { ...RUNS, numRuns: 40 },
    );
  });

  it('take 54" board for a 9\' wall, and 48" for an 8\' one', () => {
    const boughtFor = (height) =>
      bought(planOf(oneWall({ length: 144, height }, { sizes: ['4x12', '54x12'] })));
    expect([boughtFor(108), boughtFor(96)]).toEqual([
      ['54x12', '54x12'],
      ['4x12', '4x12'],
    ]);
  });
});

describe('widths', () => {
  const WIDE_YARD = ['4x8', '4x10', '4x12', '4x16', '54x12'];
  const widthsOf = ({ surfacePlans }) =>
    surfacePlans.map(({ pieces }) =>
      [...new Set(pieces.map(({ board }) => board.size.split('x')[0]))].join(),
    );

  it("are one for a room's walls, by its seams as well as its butt joints", () => {
    // 54" board takes four butt joints 4' 6" long, and saves 50' of seam.
    const plan = planOf(boxRoom(156, 144, 108, { sizes: WIDE_YARD }));
    expect([widthsOf(plan), plan.buttJoints]).toEqual([['4', '54', '54', '54', '54'], 4]);
    // Here it would take eight, to save 54'.
    expect(widthsOf(planOf(boxRoom(168, 156, 108, { sizes: WIDE_YARD })))).toEqual(Array(5).fill('4'));
  });

  it('keep 54" board off a ceiling that it would cover in fewer courses, unless it is the size chosen', () => {
    const lid = (sizes) => widthsOf(planOf(oneCeiling({ length: 144, width: 108 }, { sizes })));
    expect([lid(WIDE_YARD), lid(['54x12'])]).toEqual([['4'], ['54']]);
  });
});

describe('a stairwell wall', () => {
  it('is hung from its level top down to the slope', () => {
    // The stairs rise 8' in 12', so each course lower down is 6' shorter.
    const [drawn] = planOf(
      oneWall({ length: 144, height: 192, lifts: [0, 96] }, { size: '4x12' }),
    ).surfacePlans;
    expect(sizes(drawn)).toEqual(['144×48', '144×48', '144×48', '72×48']);
  });
});

describe('stood-up sheets', () => {
  it('are spliced only where they fall short, on a block in each bay', () => {
    const blocksFor = (size) =>
      planOf(oneWall({ length: 96, height: 120, standUp: true }, { size })).surfacePlans[0].blocking;
    expect(blocksFor('4x10')).toEqual([]);
    expect(
      blocksFor('4x8')
        .map(({ x0 }) => x0 / 16)
        .sort((a, b) => a - b),
    ).toEqual([0, 16, 32, 48, 64, 80]);
  });

  it("hang the 9' 1 1/8\" walls of a 15' × 10' room from thirteen 4×9s, with no butt joint", () => {
    // Four sheets on each long wall, two on each short one, and one ripped in half between those.
    const plan = planOf({ ...boxRoom(180, 120, 109.125, { size: '4x9' }, { standUp: true }), ceiling: null });
    expect([plan.sheets.length, plan.buttJoints]).toEqual([13, 0]);
    expect(sizes(plan.surfacePlans[0])).toEqual(['48×108', '48×108', '48×108', '36×108']);
  });
});

describe('butt joints', () => {
  it.each([[['4x12']], [['54x12']], [['4x8', '4x10', '4x12', '4x16', '54x12']]])(
    "are none in an 11' × 11' × 9' room in %j",
    (sizes) => {
      expect(planOf(boxRoom(132, 132, 108, { sizes })).buttJoints).toBe(0);
    },
  );

  it('are not made for the last 1/2" of a wall, which the next wall hides', () => {
    const hung = (length) => sizes(planOf(oneWall({ length, height: 48 }, { size: '4x12' })).surfacePlans[0]);
    expect(hung(144.5)).toEqual(['144×48']);
    expect(hung(144.625)).toHaveLength(2);
  });

  it('leave two bays or more at each end of a ceiling', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 100, max: 400 }),
        fc.constantFrom(['4x8'], ['4x12'], YARD),
        (length, own) => {
          const { pieces } = planOf(oneCeiling({ length, width: 100 }, { sizes: own })).surfacePlans[0];
          expect(Math.min(...pieces.map(({ x0, x1 }) => (x1 - x0) / 16))).toBeGreaterThanOrEqual(32);
        },
      ),
      { ...RUNS, numRuns: 40 },
    );
  });

  it('are at most one more than a course needs, with no one-bay filler between two', () => {
    const side = fc.noBias(fc.integer({ min: 60, max: 260 }));
    fc.assert(
      fc.property(side, side, fc.constantFrom(96, 144), (length, width, sheet) => {
        for (const { surface, pieces } of planOf(boxRoom(length, width, 96, { size: `4x${sheet / 12}` }))
          .surfacePlans) {
          for (const y of seams({ pieces })) {
            const course = pieces.filter(({ y0 }) => y0 / 16 === y).map(({ x0, x1 }) => (x1 - x0) / 16);
            expect(course.length).toBeLessThanOrEqual(Math.ceil(surface.length / 16 / sheet) + 1);
            expect(course.slice(1, -1).filter((inches) => inches < 32)).toEqual([]);
          }
        }
      }),
      { ...RUNS, numRuns: 40 },
    );
  });

  it("land on the nearest stud when a 5' sheet reaches none that leaves a whole bay", () => {
    // Beside the door, 65" is left, with studs 19" and 43" along it.
    const door = { left: 0, right: 29, bottom: 0, top: 36 };
    const room = oneWall({ length: 94, height: 36, holes: [door] }, { type: 'backer', size: '3x5', bay: 24 });
    const [first, second] = planOf(room).surfacePlans[0].pieces;
    expect([first.x0 / 16, second.x1 / 16]).toEqual([29, 94]);
    expect([48, 72]).toContain(first.x1 / 16);
  });

  it.each([130, 170, 200, 210])(
    'are staggered by 4\' on a %d" wall, where that takes no more sheets',
    (length) => {
      const size = length > 144 ? '4x12' : '4x8';
      const plan = planOf(oneWall({ length, height: 96 }, { size }));
      const [upper, , lower] = plan.surfacePlans[0].pieces;
      expect(plan.sheets).toHaveLength(Math.ceil((2 * length) / (length > 144 ? 144 : 96)));
      expect(Math.abs(upper.x1 - lower.x1) / 16).toBeGreaterThanOrEqual(48);
    },
  );
});

describe('a part-hung room', () => {
  const room = boxRoom(132, 66, 108, { sizes: ['4x12', '54x12'] });
  const keptFrom = (size) => {
    const surfaces = surfacesFor(boxRoom(132, 66, 108, { size }));
    const plan = planSurfaces([surfaces[2]]);
    return asHung(surfaces, [layoutOf(plan.surfacePlans[0], plan, 'first')]);
  };

  it.each(['4x12', '54x12'])('goes on in the width of the wall that was begun in %s', (size) => {
    const plan = planSurfaces(surfacesFor(room), keptFrom(size));
    expect(planFaults(room, plan)).toEqual([]);
    expect(plan.surfacePlans[1].pieces[0].board.size).toBe(size);
  });
});

describe('limits', () => {
  it('leave out a surface of over 400 sheets, and draw the rest', () => {
    const { surfacePlans, tooLarge } = planOf(boxRoom(1440, 1320, 96));
    expect(tooLarge.map(({ surface, limit }) => [surface.kind, limit])).toEqual([['ceiling', 'surface']]);
    expect(surfacePlans).toHaveLength(4);
  });

  it('stop drawing at 2,000 sheets in a room', () => {
    const walls = Array.from({ length: 10 }, () => ({ length: 12_000, height: 96, holes: [] }));
    const { surfacePlans, tooLarge } = planOf({ walls, covering: BOARD });
    expect([surfacePlans.length, tooLarge.map(({ limit }) => limit)]).toEqual([8, ['plan', 'plan']]);
  });
});
