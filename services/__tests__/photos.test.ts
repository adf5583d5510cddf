import * as ImagePicker from 'expo-image-picker';

import { pickPhotos } from '../photos';

const mockResize = jest.fn();
const mockRelease = jest.fn();

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: (uri) => ({
      resize: mockResize,
      release: () => mockRelease(`context of ${uri}`),
      renderAsync: async () => ({
        saveAsync: async ({ format }) => ({ uri: `${uri}.${format}` }),
        release: () => mockRelease(`image of ${uri}`),
      }),
    }),
  },
}));

beforeEach(() => jest.clearAllMocks());

test.each([
  [4032, 3024, [[{ width: 1600 }]]],
  [3024, 4032, [[{ height: 1600 }]]],
  [800, 600, []],
])('a %p by %p photo is limited to 1,600 pixels', async (width, height, expectedCalls) => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets: [{ uri: 'a', width, height }] });

  expect(await pickPhotos('library', 5)).toEqual(['a.jpeg']);
  expect(mockResize.mock.calls).toEqual(expectedCalls);
});

test("a photo's native memory is released once it is saved", async () => {
  const assets = [{ uri: 'a', width: 4032, height: 3024 }];
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets });

  await pickPhotos('library', 5);

  expect(mockRelease.mock.calls.flat().sort()).toEqual(['context of a', 'image of a']);
});

test('cancelling the picker gives no photo', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await pickPhotos('library', 5)).toEqual([]);
});

test('a refused camera permission is reported', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await pickPhotos('camera', 1)).toBe('denied');
});
