import * as Print from 'expo-print';
import { router } from 'expo-router';
import { act, screen, waitFor } from 'expo-router/testing-library';

import { findCalculator } from '@/lib/calculators/catalogue';
import { boxRoom } from '@/lib/projects/testing/houses';
import { recordCoverage } from '@/stores/calculator/coverage-record';
import { savedEditsFor } from '@/stores/calculator/saved-edits';
import { library, operations } from '@/stores/projects/library';
import { system } from '@/testing/native/system-sheets';
import { becomePro, openApp, tap, tapKeys } from '@/testing/screens';

const shows = (testID, text) => waitFor(() => expect(screen.getByTestId(testID)).toHaveTextContent(text));

/** Two rooms of 48' of wall: 8 sheets of 4×12 each at 8' high, and 12 at 12'. */
async function startJob(name) {
  await becomePro();
  await recordCoverage({ stock: '12' });
  const projectId = await operations.createProject({ name });
  const room = boxRoom(12, 12, { ceiling: 'no' });
  const { id: den } = await operations.save({ projectId }, 'Den', room);
  await operations.save({ projectId }, 'Study', room);
  return { projectId, den };
}

it("plans a job, changes its rooms and shares the client's bid", async () => {
  const { projectId } = await startJob('Alder Court');
  await operations.setRate(projectId, 'hanging', 500);
  await operations.setRate(projectId, 'markup', 20_000);
  await openApp(`/projects/${projectId}`);
  await tap('section-order');
  await tap('plan-job');
  await shows('job-plan', /2 rooms planned/);
  await shows('order-sheets', '17');

  await tap('section-bid');
  await tap('not-charged');
  await tap('pick-all');
  await tap('section-rooms');
  await tap('change-rooms');
  await tap('height-other');
  await tapKeys(['1', '2', 'done']);
  // 8 more sheets are 384 sq ft at $0.50, and 20%.
  await shows('apply-change', /Change 2 rooms\+8 sheets, \+\$230\.40/);
  await tap('apply-change');
  await tap('section-bid');
  await shows('job-price', '$691.20');

  await act(async () => router.push(`/projects/${projectId}/pdf?for=client`));
  await screen.findByTestId('pdf-preview');
  await tap('pdf-share');
  await waitFor(() => expect(system.shared).toHaveLength(1));
  expect(system.shared[0].name).toMatch(/^Alder Court bid .*\.pdf$/);
  expect(Print.printToFileAsync.mock.lastCall[0].html.match(/\$[\d,.]+/g)).toEqual(['$691.20']);

  await tap('pdf-for-crew');
  await tap('choose-drawings');
  await tap('drawing-all');
  await tap('drawings-done');
  await waitFor(() =>
    expect(screen.getByTestId('pdf-preview').props.source.html).toContain('Study · Wall 4'),
  );
});

it('accepts a bid, and prints a change order for a room that grew', async () => {
  const { projectId } = await startJob('Cedar Road');
  await operations.setTypedPrice(projectId, 500_000);
  await openApp(`/projects/${projectId}`);
  await tap('section-bid');
  await tap('accept-bid');
  await shows('agreed-price', '$5,000.00');

  await tap('section-rooms');
  await tap('change-rooms');
  await tap('height-9');
  await shows('apply-change', /Change 2 rooms/);
  await tap('apply-change');
  await tap('section-bid');
  await tap('change-price');
  await tapKeys(['4', '0', '0', 'done']);
  await tap('make-change-order');
  const { html } = (await screen.findByTestId('pdf-preview')).props.source;
  expect(html.match(/\$[\d,.]+\d/g)).toEqual(['$400.00', '$5,000.00', '$5,400.00']);
});

it("carries a change into a room's unsaved edit, and takes it back with the Undo", async () => {
  const { projectId, den } = await startJob('Birch Lane');
  await openApp(`/projects/${projectId}`);
  const { useEdits, worksheetFor } = savedEditsFor(findCalculator('drywall'));
  await useEdits.load();
  await act(async () => worksheetFor(den).edit({ doors: '2' }));
  await tap('change-rooms');
  await tap('height-9');
  await shows('apply-change', /Change 2 rooms/);
  await tap('apply-change');
  await screen.findByTestId('rooms-changed');
  expect(worksheetFor(den).filled()).toMatchObject({ doors: '2', height: "9'" });
  await tap('notice-action');
  await waitFor(() => expect(worksheetFor(den).filled()).toMatchObject({ doors: '2', height: "8'" }));
});

it('keeps a planned job in its lengths when the last one is unchecked', async () => {
  const { projectId } = await startJob('Cedar Way');
  await openApp(`/projects/${projectId}`);
  await tap('section-order');
  await tap('plan-job');
  await screen.findByTestId('job-plan');
  await tap('plan-options');
  await tap('field-stock-4x12');
  await shows('notice', /at least one length/);
  await shows('order-sheets', '17');
});

it('keeps a half-keyed room to finish, and warns of a unit slip', async () => {
  await becomePro();
  const projectId = await operations.createProject({ name: 'Dock Road' });
  const rooms = () => library.project(projectId).calculations;
  await openApp(`/projects/${projectId}/rooms`);
  await tap('next-Kitchen');
  await tapKeys(['1', '4', 'done']);
  await shows('room-refused', /Kitchen was not saved\. .*width/i);
  expect(rooms()).toEqual([]);

  await tap('notice-action');
  await tapKeys(['1', '2', 'in', 'next']);
  await shows('save-done', /Saved Kitchen.*12'/);
  expect(
    rooms().map(({ calculation: { inputs } }) => [inputs.length.totalInches, inputs.width.totalInches]),
  ).toEqual([[168, 12]]);
});
