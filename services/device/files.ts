import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

export interface FileAdapter {
  /** Returns the photo at `uri` as a part that FormData accepts. */
  createUploadPart: (uri: string) => Promise<Blob>;
  /** Copies the photo at `uri` to where it survives a restart, and returns a reference to store. */
  keepPhoto: (uri: string) => Promise<string>;
  /** Returns the current URI of a kept photo. iOS moves the app's directory on each update. */
  getKeptPhotoUri: (reference: string) => string;
  deleteKeptPhoto: (reference: string) => void;
  /** Deletes kept photos, temporary files and cached images. */
  clear: () => Promise<void>;
}

// Where expo-image-picker, expo-image-manipulator, expo-print and the sharing adapter write.
const TEMPORARY_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator', 'Print', 'exports'];

function getKeptPhotoDirectory(): Directory {
  return new Directory(Paths.document, 'kept-photos');
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const files: FileAdapter = {
  createUploadPart(uri) {
    const file = new File(uri);
    // Otherwise fetch would report the missing file as a network failure, which chat retries forever.
    return file.exists ? Promise.resolve(file) : Promise.reject(new Error(`no file at ${uri}`));
  },

  async keepPhoto(uri) {
    const directory = getKeptPhotoDirectory();
    directory.create({ idempotent: true });
    const photo = new File(uri);
    await photo.copy(new File(directory, photo.name), { overwrite: true });
    return photo.name;
  },

  getKeptPhotoUri: (reference) => new File(getKeptPhotoDirectory(), reference).uri,

  deleteKeptPhoto: (reference) => deleteIfPresent(new File(getKeptPhotoDirectory(), reference)),

  async clear() {
    deleteIfPresent(getKeptPhotoDirectory());
    for (const name of TEMPORARY_DIRECTORY_NAMES) deleteIfPresent(new Directory(Paths.cache, name));
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};
