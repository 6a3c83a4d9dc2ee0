import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createDeviceFileTransfer } from '../deviceFileTransfer';

// expo-file-system brings its own in-memory file system to Jest.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const fileTransfer = createDeviceFileTransfer();

async function shareExport(fileName, parts = []) {
  const exportFile = fileTransfer.createExportFile(fileName, 'text/csv');
  for (const part of parts) exportFile.appendBytes(new TextEncoder().encode(part));
  await exportFile.share();
  return { exportFile, sharedFile: new File(shareAsync.mock.lastCall[0]) };
}

/** The picker's `size` is optional, so the asset has none. */
function setPickerCopy(text) {
  const copy = new File(Paths.cache, 'DocumentPicker', 'a1b2.json');
  copy.create({ intermediates: true });
  copy.write(text);
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: copy.uri, name: 'backup.json' }] });
  return copy;
}

afterEach(() => fileTransfer.deleteCachedFiles());

it('shares the appended parts in order', async () => {
  const { sharedFile } = await shareExport('a.csv', ['first,', 'second']);
  expect(await sharedFile.text()).toBe('first,second');
});

it('shares a file URI with its MIME type', async () => {
  await shareExport('a.csv');
  expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/^file:.*\/a\.csv$/), {
    mimeType: 'text/csv',
  });
});

it('starts empty when an export of the same name exists', async () => {
  await shareExport('a.csv', ['old']);
  const { sharedFile } = await shareExport('a.csv', ['new']);
  expect(await sharedFile.text()).toBe('new');
});

it('deletes the previous export at the next one', async () => {
  const { sharedFile } = await shareExport('a.csv');
  await shareExport('b.csv');
  expect(sharedFile.exists).toBe(false);
});

it('deletes an export on request', async () => {
  const { exportFile, sharedFile } = await shareExport('a.csv');
  exportFile.delete();
  expect(sharedFile.exists).toBe(false);
});

it('offers files of every type in the picker', async () => {
  setPickerCopy('{}');
  await fileTransfer.pickFile();
  expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: true });
});

it('gives the original name and the size on disk of a picked file', async () => {
  setPickerCopy('{}');
  expect(await fileTransfer.pickFile()).toMatchObject({ name: 'backup.json', byteCount: 2 });
});

it('reads the bytes of a picked file', async () => {
  setPickerCopy('{}');
  const pickedFile = await fileTransfer.pickFile();
  expect([...(await pickedFile.readBytes())]).toEqual([0x7b, 0x7d]);
});

it('gives null when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await fileTransfer.pickFile()).toBeNull();
});

it('deletes cached exports and picked copies', async () => {
  const { sharedFile } = await shareExport('a.csv');
  const copy = setPickerCopy('{}');
  await fileTransfer.deleteCachedFiles();
  expect([sharedFile.exists, copy.exists]).toEqual([false, false]);
});
