import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Share } from 'react-native';

import { system } from '@/testing/native/system-sheets';
import { becomePro, openApp, tap } from '@/testing/screens';

it('saves a room, shares its order, and restores it from a shared backup after a delete', async () => {
  const shareText = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await becomePro();
  await openApp('/calc/drywall?length=12&width=10&height=9');
  await tap('calculate');
  await tap('save-to-project');
  await fireEvent.changeText(await screen.findByTestId('new-project-name'), 'Smith / 2 🏠');
  await tap('save-next');
  await screen.findByTestId('save-done');
  expect(screen.getByTestId('field-height')).toHaveTextContent("9'");
  expect(screen.getByTestId('field-length')).not.toHaveTextContent("12'");

  await tap('notice-action');
  await tap('section-order');
  await tap('share-order');
  await waitFor(() => expect(shareText).toHaveBeenCalled());
  // 396 sq ft and 10% is 13.6 sheets.
  expect(shareText.mock.calls[0][0].message).toMatch(/^Order for Smith \/ 2 🏠\nNo\. 1 · .*\n\n14 sheets: /);
  await tap('order-details');
  await tap('mark-ordered');
  expect(await screen.findByTestId('still-to-order')).toHaveTextContent(/Nothing/);

  await tap('project-actions');
  await tap('pick-backup');
  await waitFor(() => expect(system.shared).toHaveLength(1));
  const [{ name, bytes, options }] = system.shared;
  expect(name).toMatch(/backup Smith 2 🏠\.json$/);
  expect(options).toMatchObject({ mimeType: 'application/json', UTI: 'public.json' });
  expect(JSON.parse(bytes.toString()).records).toHaveLength(3);

  await tap('project-actions');
  await tap('pick-delete');
  await tap('prompt-confirm');
  await screen.findByText('No projects yet');
  system.toPick = bytes;
  await tap('backup-menu');
  await tap('pick-restore');
  await tap('restore-confirm');
  expect(await screen.findByTestId('project-row')).toHaveTextContent(/Smith \/ 2 🏠1 calculation/);
});
