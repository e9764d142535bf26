import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as Picker from 'expo-image-picker';
import * as Print from 'expo-print';
import { router } from 'expo-router';
import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { createHash } from 'node:crypto';
import { PDFDocument } from 'pdf-lib';
import { Linking, Platform } from 'react-native';

import { readLogo, writeLogo } from '@/lib/device/logo';
import { operations } from '@/stores/projects/library';
import { calculate } from '@/testing/calculate';
import { system } from '@/testing/native/system-sheets';
import { openApp, tap } from '@/testing/screens';

jest.mock('expo-image-picker', () => ({
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { PNG: 'png' },
}));
jest.mock('expo-crypto', () => {
  const crypto = jest.requireActual('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digest: async (name, bytes) => crypto.createHash(name).update(bytes).digest(),
    randomUUID: () => crypto.randomUUID(),
  };
});

const PNG = Buffer.from('89504e470d0a1a0a0000000d49484452', 'hex');
let link;

const shownHtml = () => screen.getByTestId('pdf-preview').props.source.html;
const previewHtml = () => waitFor(shownHtml);

beforeAll(async () => {
  const wall = calculate('studs', { length: 20, corners: 2, openings: 1 });
  const { projectId } = await operations.save({ newName: '../Smith & "[Sons]"' }, 'North wall', wall);
  link = `/projects/${projectId}/pdf`;
});

it('acceptance check 9: prints the previewed document and shares it under the project and date', async () => {
  await openApp('/settings');
  await fireEvent.changeText(await screen.findByTestId('setting-companyName'), 'Ridgeline Builders');
  await act(async () => router.push(link));
  await waitFor(() => expect(shownHtml()).toMatch(/Ridgeline Builders[^]*North wall[^]*27 studs/));
  await tap('pdf-share');

  await waitFor(() => expect(system.shared).toHaveLength(1));
  expect(Print.printToFileAsync).toHaveBeenLastCalledWith({
    // iOS would apply the document's margins on top of these.
    html: Platform.OS === 'android' ? shownHtml() : expect.not.stringContaining('@page'),
    base64: true,
    margins: { top: 40, right: 40, bottom: 40, left: 40 },
    textZoom: 100,
  });
  const [{ name, bytes, options }] = system.shared;
  expect(name).toMatch(/^Smith & \[Sons\] \d{4}-\d\d-\d\d\.pdf$/);
  expect((await PDFDocument.load(bytes.toString('base64'))).getPageCount()).toBe(2);
  expect(options).toMatchObject({ mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
});

it('says why an export failed, and works on the next try', async () => {
  Print.printToFileAsync.mockRejectedValueOnce(new Error('No space left on device'));
  await openApp(link);
  await previewHtml();
  await tap('pdf-share');
  expect(await screen.findByTestId('pdf-error')).toHaveTextContent(/No space left on device/);
  expect(system.shared).toEqual([]);

  await tap('pdf-share');
  await waitFor(() => expect(system.shared).toHaveLength(1));
  expect(screen.queryByTestId('pdf-error')).toBeNull();
});

it('points to system settings when photos are denied, and prints no logo', async () => {
  Picker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: false });
  await openApp('/settings');
  await tap('choose-logo');
  expect(await screen.findByTestId('logo-denied')).toHaveTextContent(/allow access to photos/);
  expect(Picker.launchImageLibraryAsync).not.toHaveBeenCalled();
  await fireEvent.press(screen.getByLabelText('Open system settings'));
  expect(Linking.openSettings).toHaveBeenCalled();

  await act(async () => router.push(link));
  expect(await previewHtml()).not.toContain('<img');
});

it('shrinks a picked photo to a PNG, keeps it out of the cache, and puts it in the document', async () => {
  const saveAsync = jest.fn(async () => ({ base64: PNG.toString('base64') }));
  const context = {
    resize: jest.fn(() => context),
    renderAsync: async () => ({ width: 4032, height: 3024, saveAsync, release() {} }),
    release() {},
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  Picker.requestMediaLibraryPermissionsAsync.mockResolvedValue({ granted: true });
  Picker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'file:///cache/photo.heic' }] });
  await openApp('/settings');
  await tap('choose-logo');
  await screen.findByTestId('remove-logo');

  expect(context.resize).toHaveBeenCalledWith({ width: 320, height: 240 });
  expect(saveAsync).toHaveBeenCalledWith({ format: 'png', base64: true });
  await act(async () => router.push(link));
  expect(await previewHtml()).toContain(`src="data:image/png;base64,${PNG.toString('base64')}"`);

  const hash = createHash('sha256').update(PNG).digest('hex');
  const kept = new File(Paths.document, 'logos', hash);
  expect(Buffer.from(await kept.bytes())).toEqual(PNG);
  await kept.write(PNG.subarray(0, 9));
  expect(await readLogo(hash)).toBeNull();
});

it('refuses a logo from sync or a backup that is no picture, or too large', async () => {
  await expect(writeLogo(Buffer.from('<svg/>'))).rejects.toThrow('not a PNG or JPEG');
  await expect(writeLogo(Buffer.concat([PNG], 2 ** 20 + 1))).rejects.toThrow('larger than 1 MB');
});
