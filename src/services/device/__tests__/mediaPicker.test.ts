import { launchImageLibraryAsync } from 'expo-image-picker';
import { pickPhotos } from '../mediaPicker';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: (uri) => ({
      renderAsync: async () => ({
        saveAsync: async ({ format }) => ({ uri: `${uri}.${format}` }),
        release() {},
      }),
    }),
  },
}));

const ASSET = {
  uri: 'file:///a',
  fileName: 'a',
  mimeType: 'image/jpeg',
  fileSize: 1,
  width: 1,
  height: 1,
};

test.each([
  ['a JPEG is passed on', {}, { uri: 'file:///a' }],
  [
    'HEIC becomes JPEG',
    { mimeType: 'image/heic' },
    { uri: 'file:///a.jpeg', mimeType: 'image/jpeg' },
  ],
  ['a GIF is refused', { mimeType: 'image/gif' }, { refusal: 'unsupported_media' }],
  ['21 MB is refused', { fileSize: 21 * 2 ** 20 }, { refusal: 'too_large' }],
  ['108 megapixels is refused', { width: 12_000, height: 9000 }, { refusal: 'too_large' }],
])('%s', async (_description, assetFields, expected) => {
  launchImageLibraryAsync.mockResolvedValue({ assets: [{ ...ASSET, ...assetFields }] });
  expect(await pickPhotos(10)).toMatchObject([expected]);
});

test('photos beyond the limit are refused', async () => {
  launchImageLibraryAsync.mockResolvedValue({ assets: [ASSET, ASSET] });
  expect((await pickPhotos(1)).map((file) => file.refusal)).toEqual([undefined, 'too_many_photos']);
});
