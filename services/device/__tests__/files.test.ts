import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { files } from '../files';

jest.mock('expo-image', () => ({
  Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));

function createPhoto(name: string): File {
  const photo = new File(Paths.cache, name);
  photo.write('pixels');
  return photo;
}

function getKeptPhoto(reference: string): File {
  return new File(files.getKeptPhotoUri(reference));
}

test('an upload part is the file itself', async () => {
  const photo = createPhoto('upload.jpg');

  expect(await files.createUploadPart(photo.uri)).toHaveProperty('uri', photo.uri);
});

test('a missing file gives no upload part', async () => {
  const { uri } = new File(Paths.cache, 'missing.jpg');

  await expect(files.createUploadPart(uri)).rejects.toThrow('no file');
});

test('a kept photo outlives its original', async () => {
  const photo = createPhoto('kept.jpg');
  const reference = await files.keepPhoto(photo.uri);

  photo.delete();

  expect(await getKeptPhoto(reference).text()).toBe('pixels');
});

test('a photo can be kept again, as when Send is pressed after a failure', async () => {
  const photo = createPhoto('repeated.jpg');
  await files.keepPhoto(photo.uri);

  const reference = await files.keepPhoto(photo.uri);

  expect(await getKeptPhoto(reference).text()).toBe('pixels');
});

test('deleting a kept photo twice removes it without an error', async () => {
  const reference = await files.keepPhoto(createPhoto('deleted.jpg').uri);

  files.deleteKeptPhoto(reference);
  files.deleteKeptPhoto(reference);

  expect(getKeptPhoto(reference).exists).toBe(false);
});

test('clearing leaves no photo on the phone', async () => {
  const reference = await files.keepPhoto(createPhoto('cleared.jpg').uri);

  await files.clear();

  expect(getKeptPhoto(reference).exists).toBe(false);
  expect(Image.clearDiskCache).toHaveBeenCalled();
});
