// Runs an upload with the phone's own Request, FormData and fetch, down to the native request.
import { fetch as expoFetch } from 'expo/fetch';
import { File, Paths } from 'expo-file-system';

import './expoModules';
import { files } from '../../src/services/native/files';

const JPEG_BYTES = [0xff, 0xd8, 0xff, 0xe0, 0x00, 0x0d, 0x0a, 0xff, 0xd9];

const { ExpoFetchModule } = globalThis.expo.modules;
const { installFormDataPatch } = jest.requireActual('expo/src/winter/FormData');
const { Headers, Request } = jest.requireActual('whatwg-fetch');
const FormData = installFormDataPatch(
  jest.requireActual('react-native/Libraries/Network/FormData').default,
);
Object.assign(globalThis, { FormData, Headers, Request, fetch: expoFetch });

// The client captures the global Request when it loads.
const { buildUpload, photoApi } = jest.requireActual('../../src/services/apiClient');

/** Resolves to the form that a server parses from the bytes of the native request. */
async function uploadPhoto(fields) {
  const photo = new File(Paths.cache, 'fault.jpg');
  photo.write(new Uint8Array(JPEG_BYTES));
  const upload = buildUpload(fields, await files.openFile(photo.uri));

  const startRequest = jest
    .spyOn(ExpoFetchModule.NativeRequest.prototype, 'start')
    .mockRejectedValue(new Error('No server'));
  await expect(photoApi.POST('/media', upload)).rejects.toThrow('No server');

  const [, { headers }, body] = startRequest.mock.lastCall;
  return new Response(Buffer.from(body), { headers }).formData();
}

test('the file part has a filename and the exact bytes', async () => {
  const form = await uploadPhoto({ ownerType: 'ticket' });

  const file = form.get('file');
  expect(file.name).toBe('fault.jpg');
  expect([...new Uint8Array(await file.arrayBuffer())]).toEqual(JPEG_BYTES);
});

test('text fields arrive as UTF-8', async () => {
  const form = await uploadPhoto({ contractNo: '合同-2026/é' });

  expect(form.get('contractNo')).toBe('合同-2026/é');
});

test('null fields are omitted', async () => {
  const form = await uploadPhoto({ ownerType: 'asset_doc', contractNo: null });

  expect([...form.keys()]).toEqual(['ownerType', 'file']);
});
