import { act, renderHook } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { launchImageLibrary } from 'react-native-image-picker';

import { expoModules } from './expoModules';
import { AdaptersContext } from '../../src/hooks/useAdapters';
import { usePhotoSelection } from '../../src/hooks/usePhotoSelection';
import { images } from '../../src/services/native/images';

jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

const TEN_MEGABYTES = 10 * 1024 * 1024;

/** Fakes the native context, which keeps the aspect ratio. Returns the images that it saves. */
function fakeSourceImage({ width = 800, height = 600, savedByteCount = 1000 }) {
  const savedImages = [];
  let scale = 1;

  async function renderAsync() {
    const size = { width: Math.round(width * scale), height: Math.round(height * scale) };
    async function saveAsync({ format }) {
      const file = new File(Paths.cache, 'compressed.jpg');
      file.write(new Uint8Array(savedByteCount));
      savedImages.push({ ...size, format });
      return { ...size, uri: file.uri };
    }
    return { ...size, saveAsync, release: jest.fn() };
  }

  expoModules.ExpoImageManipulator.manipulate.mockReturnValue({
    resize: (target) => (scale = target.width ? target.width / width : target.height / height),
    renderAsync,
    release: jest.fn(),
  });
  return savedImages;
}

async function addCameraPhoto() {
  const photos = [];
  const { result } = renderHook(() => usePhotoSelection(6, (added) => photos.push(...added)), {
    wrapper: ({ children }) => <AdaptersContext value={{ images }}>{children}</AdaptersContext>,
  });
  await act(() => result.current.addFromCamera('file:///cache/Camera/photo.jpg'));
  return { photos, errorMessage: result.current.errorMessage };
}

test.each([
  [4032, 3024, 1600, 1200],
  [3024, 4032, 1200, 1600],
  [1601, 1601, 1600, 1600],
  [800, 600, 800, 600],
])(
  'a %i × %i photo is saved as a %i × %i JPEG',
  async (width, height, expectedWidth, expectedHeight) => {
    const savedImages = fakeSourceImage({ width, height });

    await addCameraPhoto();

    expect(savedImages).toEqual([{ width: expectedWidth, height: expectedHeight, format: 'jpeg' }]);
  },
);

test('a photo of exactly 10 MB is accepted', async () => {
  fakeSourceImage({ savedByteCount: TEN_MEGABYTES });

  const { photos } = await addCameraPhoto();

  expect(photos).toMatchObject([{ uri: `${Paths.cache.uri}compressed.jpg` }]);
});

test('a photo over 10 MB is refused', async () => {
  fakeSourceImage({ savedByteCount: TEN_MEGABYTES + 1 });

  expect(await addCameraPhoto()).toEqual({
    photos: [],
    errorMessage: expect.stringMatching(/10 MB/),
  });
});

test('a photo that is saved empty is refused', async () => {
  fakeSourceImage({ savedByteCount: 0 });

  expect(await addCameraPhoto()).toEqual({
    photos: [],
    errorMessage: expect.stringMatching(/couldn’t be read/),
  });
});

test('pickImages gives at most maxCount URIs', async () => {
  const assets = [{ uri: 'file:///1.jpg' }, { uri: 'file:///2.jpg' }, { uri: 'file:///3.jpg' }];
  launchImageLibrary.mockImplementation(async ({ selectionLimit }) => ({
    assets: assets.slice(0, selectionLimit),
  }));

  expect(await images.pickImages(2)).toEqual(['file:///1.jpg', 'file:///2.jpg']);
});

test('pickImages gives nothing when cancelled', async () => {
  launchImageLibrary.mockResolvedValue({ didCancel: true });

  expect(await images.pickImages(6)).toEqual([]);
});

test('pickImages rejects when the library resolves with an error code', async () => {
  launchImageLibrary.mockResolvedValue({ errorCode: 'others', errorMessage: 'Activity error' });

  await expect(images.pickImages(6)).rejects.toThrow('Activity error');
});
