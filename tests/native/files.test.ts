import { File, Paths } from 'expo-file-system';

import { expoModules } from './expoModules';
import { files } from '../../src/services/native/files';

const { ExpoDocumentPicker, ExpoPrint, ExpoSharing } = expoModules;

function buildPdf(name = 'labels.pdf', text = '%PDF-1.4') {
  return { name, mimeType: 'application/pdf', content: new TextEncoder().encode(text).buffer };
}

async function shareAndOpen(download) {
  await files.shareFile(download);
  return new File(ExpoSharing.shareAsync.mock.lastCall[0]);
}

test.each([0, null])('openFile rejects a file whose native size is %s', async (size) => {
  jest.spyOn(File.prototype, 'size', 'get').mockReturnValueOnce(size);

  await expect(files.openFile('file:///cache/purged.jpg')).rejects.toThrow('missing');
});

test('pickFile gives the original name and the size of the cached copy', async () => {
  const copy = new File(Paths.cache, 'f3a9.csv');
  copy.write('assetNo,name');
  ExpoDocumentPicker.getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: copy.uri, name: 'Inventory.csv' }],
  });

  expect(await files.pickFile()).toEqual({ uri: copy.uri, name: 'Inventory.csv', byteCount: 12 });
});

test('pickFile resolves to null when cancelled', async () => {
  ExpoDocumentPicker.getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await files.pickFile()).toBeNull();
});

test('shareFile replaces an earlier file of the same name', async () => {
  await files.shareFile(buildPdf('labels.pdf', 'first version'));

  const sharedFile = await shareAndOpen(buildPdf('labels.pdf', 'second'));

  expect(await sharedFile.text()).toBe('second');
});

test('shareFile accepts a name with URL delimiters', async () => {
  const sharedFile = await shareAndOpen(buildPdf('label-ICU/0042#1.pdf'));

  expect(sharedFile.uri).toBe(`${Paths.cache.uri}label-ICU-0042-1.pdf`);
});

test('printPdf prints the downloaded content', async () => {
  await files.printPdf(buildPdf());

  expect(await new File(ExpoPrint.print.mock.lastCall[0].uri).text()).toBe('%PDF-1.4');
});

test('closing the print dialog is not an error', async () => {
  ExpoPrint.print.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });

  await expect(files.printPdf(buildPdf())).resolves.toBeUndefined();
});

test('a failed print job rejects', async () => {
  const failure = { code: 'ERR_PRINTING_JOB_FAILED' };
  ExpoPrint.print.mockRejectedValueOnce(failure);

  await expect(files.printPdf(buildPdf())).rejects.toBe(failure);
});
