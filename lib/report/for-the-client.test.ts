import { forClient, projectOf, reportOf, textOf } from './testing/job';

const ROOM = { length: 12, width: 10, height: 8, ceiling: 'yes' };

function paperOf(entries, details, branding) {
  const project = projectOf(entries, { typedPrice: 500_000, ...details });
  return textOf(reportOf(project, { reader: forClient(project, undefined, branding) }));
}

test.each([
  [
    'drywall',
    ROOM,
    `12' × 10', 8' high Supply and hang 1/2" regular drywall on the walls and the ceiling. Tape and sand to finish level 4.`,
  ],
  [
    'drywall',
    { ...ROOM, rise: 4 },
    `vaulted to 12' Supply and hang 1/2" regular drywall on the walls and the vaulted ceiling.`,
  ],
  ['drywall', { ...ROOM, use: 'stairwell', height: 9, stairRise: 9 }, `12' × 10' stairwell, up to 18' high`],
  [
    'drywall',
    { ...ROOM, ceilingBoard: 'typeX', ceilingLayers: 2, finish: 1 },
    `on the walls; two layers of 5/8" Type X drywall on the ceiling. Fire tape only`,
  ],
  ['drywall', { ...ROOM, ceiling: 'no', cutHeight: 2 }, `on the walls up to a 2' flood cut.`],
  [
    'drywall',
    { mode: 'area', wallArea: 0, 'patches.0.width': 2, 'patches.0.height': 2, 'patches.0.count': 3 },
    'drywall on 3 patches.',
  ],
  [
    'concrete',
    { mode: 'column', diameter: 12, height: 4, count: 6 },
    `concrete for 6 piers, 12" across and 4' tall.`,
  ],
  ['flooring', { mode: 'box', boxArea: 23.4, area: 480 }, 'on 480 sq ft of floor.'],
])('the scope says what %s is done, and where', (type, fields, words) => {
  const paper = paperOf([['Here', type, fields]]);
  expect(paper).toContain(words);
  expect(paper).not.toMatch(/sheets?\b|23\.4/);
});

test('it names each room once, lists only what the price covers, and ends with lines to sign', () => {
  const paper = paperOf(
    [
      ['Kitchen', 'drywall', ROOM],
      ['Kitchen', 'paint', ROOM],
      ['Closet', 'drywall', { ...ROOM, length: 4, width: 2 }],
      ['Closet 2', 'drywall', { ...ROOM, length: 6, width: 2 }],
      ['Stair', 'stairs', { rise: 108, tread: 10 }],
      ['Restored', 'drywall', ROOM, { excluded: true, leftOutBy: 'backup' }],
      ['Garage', 'drywall', ROOM, { excluded: true }],
    ],
    {
      client: 'José',
      extras: [
        { id: 'a', name: 'Tear out the plaster', kind: 'labor', quantity: '1', unit: '', cents: 100 },
        { id: 'b', name: 'My fee', kind: 'other', quantity: '1', unit: '', cents: 100 },
      ],
    },
    {
      companyName: 'Acme',
      license: 'CA 1234',
      terms: { exclusions: 'Permits', payment: 'Half down', days: 14 },
    },
  );
  expect(paper).toMatch(
    /License CA 1234 .* Bid \d{5}-1 · January 6, 2027 Price \$5,000.00 .* 14 days, until January 20, 2027\. Scope of work Kitchen: .* Closet: .* Closet 2: .* Tear out the plaster Options .* Garage: .* Ask for a price Not included Permits Payment Half down .* Client: José Date Contractor: Acme Date $/,
  );
  expect(paper.match(/Kitchen|Stair|Restored|My fee/g)).toEqual(['Kitchen']);
});

test("a trade stands with the room that it was worked from, and a room's trades are one option", () => {
  const paper = paperOf([
    ['Bedroom', 'drywall', ROOM],
    ['Bedroom', 'drywall', { ...ROOM, length: 14 }],
    ['Blue', 'paint', ROOM, { sourceId: '1' }],
    ['Attic', 'drywall', ROOM, { excluded: true }],
    ['Attic', 'paint', ROOM, { excluded: true, sourceId: '3' }],
  ]);
  expect(paper).toMatch(/Bedroom: 12'[^:]*level 4\. Bedroom: 14'[^:]*level 4\. Supply paint/);
  expect(paper.match(/Blue|Attic|Ask for a price/g)).toEqual(['Attic', 'Ask for a price']);
});
