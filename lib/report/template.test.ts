import { orderFor, quantityText } from '@/lib/projects/order';

import { readCompanyName, readCompanyPhone } from './branding';
import { fromBase64, logoSize, logoSource, logoType, toBase64 } from './logo-image';
import { reportHtml, reportName } from './template';
import { projectOf, reportOf, textOf } from './testing/job';

const WALL = { length: 20, corners: 2, openings: 1 };
const TILE = { tileLength: 12, tileWidth: 12, perBox: 10 };
const PIER = { mode: 'column', diameter: 12, height: 4 };

it('orders studs and boxes as each room counted them, and concrete pooled and rounded once', () => {
  const order = orderFor(
    projectOf([
      ['North', 'studs', WALL],
      ['South', 'studs', WALL],
      ['Bath', 'flooring', { ...TILE, area: 41 }],
      ['Hall', 'flooring', { ...TILE, area: 30 }],
      ['Den', 'flooring', { mode: 'box', area: 200, boxArea: 22 }],
      ['Slab', 'concrete', { length: 10, width: 10, thickness: 4 }],
      ...[1, 2, 3].map((pier) => [`Pier ${pier}`, 'concrete', PIER]),
      ...[1, 2, 3].map((post) => [`Post ${post}`, 'concrete', { ...PIER, orderAs: 'bags' }]),
      ['Bigger slab', 'concrete', { length: 20, width: 20, thickness: 6 }, { excluded: true }],
      ['Steps', 'stairs', { rise: 106 }],
    ]),
  );
  expect(order.lines.map((line) => [line.name, quantityText(line)])).toEqual([
    // 27 twice; pooling 26.4 twice would give 53.
    ['Studs', '54 studs'],
    ['Plate stock', '120 ft'],
    // 46 and 33 tiles are 5 and 4 boxes; pooled they would be 8.
    ['Tile 12" × 12", 10 a box', '9 boxes'],
    ['Flooring, 22 sq ft a box', '10 boxes'],
    // (33.33 + 3π) ÷ 27 = 1.58; rounding each pour would give 2.
    ['Ready-mix concrete', '1.75 yd³'],
    // 3π ÷ 0.6 = 15.7; rounding each post would give 18.
    ['Concrete mix, 80 lb', '16 bags'],
  ]);
});

describe('the report', () => {
  const priced = projectOf([['North', 'studs', WALL]], {
    prices: [{ material: 'stud', cents: 398 }],
    taxRate: 8250,
  });

  it('shows prices only when they are switched on', () => {
    expect(textOf(reportOf(priced))).not.toContain('$');
    const text = textOf(reportOf(priced, { reader: { for: 'file', withPrices: true } }));
    expect(text).toContain('Studs 27 studs $3.98 $107.46 Plate stock 60 ft – –');
    expect(text).toContain('Tax 8.25% $8.87 Total $116.33 Leaves out 1 line with no price.');
  });

  it("gives a calculation's inputs, results and warnings", () => {
    const text = textOf(reportOf(projectOf([['Cellar', 'stairs', { rise: 106, tread: 9 }]])));
    for (const part of [
      'Cellar',
      '14 risers',
      `Total rise 8' 10"`,
      `Total run 9' 9"`,
      `Warning: At 9", the tread is under`,
    ])
      expect(text).toContain(part);
  });

  it('says what the order list leaves out', () => {
    const text = textOf(
      reportOf(
        projectOf([
          ['North', 'studs', WALL],
          ['Option B', 'studs', WALL, { excluded: true }],
          ['From the tablet', 'studs', WALL, { calculation: null }],
        ]),
      ),
    );
    expect(text).toContain('Option B Studs · Alternative, not in the order list');
    expect(text).toContain('Not counted: 1 calculation');
    expect(text).toContain('From the tablet Saved by a newer version');
  });

  it('keeps private notes off a document that goes to clients', () => {
    const project = projectOf([['North', 'studs', WALL, { note: 'Pays late' }]], { notes: 'Pays late' });
    expect(textOf(reportOf(project))).not.toContain('Pays late');
  });

  it("keeps users' text as text, wherever it goes", () => {
    const typed = `</title><u x="'">&lt;`;
    const project = projectOf([[typed, 'studs', { ...WALL, product: typed }]], {
      name: typed,
      client: typed,
      address: typed,
      extras: [{ id: 'e', kind: 'material', name: typed, quantity: '1', unit: typed, cents: null }],
    });
    const report = reportOf(project, { company: { name: typed, phone: typed, logo: typed } });
    expect(reportHtml(report)).not.toContain('<u');
    // Title, company, phone, name, client, address, two materials, the extra and its unit, label and input.
    expect(textOf(report).split(typed)).toHaveLength(12 + 1);
  });

  it('keeps every length on one line', () => {
    const paper = reportHtml(reportOf(projectOf([['Cellar', 'stairs', { rise: `8' 10 1/2"` }]])));
    expect(paper).toContain('<span class="length">8&#39; 10 1/2&#34;</span>');
    const body = paper.slice(paper.indexOf('<main')).replace(/<span class="length">[^<]*/g, '');
    expect(body).not.toMatch(/\d&#39; \d|\d \d+\/\d/);
  });

  it('keeps the date in the name of the longest project', () => {
    expect(reportName(reportOf(priced))).toBe('Maple Street 2027-01-06');
    expect(reportName(reportOf({ ...priced, name: '🏠'.repeat(60) }))).toBe(`${'🏠'.repeat(49)} 2027-01-06`);
  });
});

describe('branding', () => {
  it.each([
    [4032, 3024, 320, 240],
    [3000, 600, 600, 120],
    [120, 80, 120, 80],
    [9000, 2, 600, 1],
  ])('keeps a %i × %i logo at %i × %i', (width, height, ...kept) => {
    expect(Object.values(logoSize({ width, height }))).toEqual(kept);
  });

  it('knows a logo by its content, and carries every byte through base64', () => {
    const jpeg = Uint8Array.from([0xff, 0xd8, 0xff, ...Array(256).keys()]);
    expect(logoSource(jpeg)).toBe(`data:image/jpeg;base64,${Buffer.from(jpeg).toString('base64')}`);
    expect(fromBase64(toBase64(jpeg))).toEqual(jpeg);
    expect(logoType(Buffer.from('<svg/>'))).toBeNull();
  });

  it('checks the company name and phone', () => {
    expect(readCompanyName('  Peña &\nSons ')).toEqual({ value: 'Peña & Sons' });
    expect(readCompanyName('x'.repeat(81)).error).toMatch(/at most 80/);
    expect(readCompanyPhone('+1 406.555.0123 ext. 4').value).toBe('+1 406.555.0123 ext. 4');
    expect(readCompanyPhone('')).toEqual({ value: '' });
    expect(readCompanyPhone('call me').error).toMatch(/needs digits/);
  });
});
