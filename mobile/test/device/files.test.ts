import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { fileAdapter } from '@/device/files';
import { shareAdapter } from '@/device/share';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

function createCachedFile(fileName, text) {
  const file = new File(Paths.cache, 'ImageManipulator', fileName);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  return file;
}

async function shareCsv(text) {
  await shareAdapter.shareFile({ fileName: 'attendees.csv', mimeType: 'text/csv', text });
  return new File(shareAsync.mock.lastCall[0]);
}

it('shares a file with its byte order mark intact', async () => {
  const file = await shareCsv('\uFEFFA');

  expect([...(await file.bytes())]).toEqual([0xef, 0xbb, 0xbf, 0x41]);
});

it('deletes a shared file with the temporary files', async () => {
  const file = await shareCsv('A');

  await fileAdapter.deleteTemporaryFiles();

  expect(file.exists).toBe(false);
});

it('shares a download and deletes it with the temporary files', async () => {
  await shareAdapter.shareDownload({
    url: 'https://api.example.org/me/export',
    headers: {},
    fileName: 'export.json',
    mimeType: 'application/json',
  });
  const file = new File(shareAsync.mock.lastCall[0]);
  // The library's mock responds with the URL.
  expect(await file.text()).toContain('/me/export');

  await fileAdapter.deleteTemporaryFiles();

  expect(file.exists).toBe(false);
});

it('keeps a persisted file when the temporary files are deleted', async () => {
  const fileName = await fileAdapter.persistFile(createCachedFile('kept.jpg', 'image').uri);

  await fileAdapter.deleteTemporaryFiles();

  expect(await new File(fileAdapter.getPersistedFileUri(fileName)).text()).toBe('image');
});

it('deletes a persisted file', async () => {
  const fileName = await fileAdapter.persistFile(createCachedFile('deleted.jpg', 'image').uri);

  await fileAdapter.deleteFile(fileName);

  expect(new File(fileAdapter.getPersistedFileUri(fileName)).exists).toBe(false);
});

it('reads the text of a picked document', async () => {
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: createCachedFile('members.csv', 'ꯊꯥ').uri }],
  });

  const document = await fileAdapter.pickDocument();

  expect(await document.readText()).toBe('ꯊꯥ');
});

it('returns null when the document picker is dismissed', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await fileAdapter.pickDocument()).toBeNull();
});
