import type { FileAdapter } from '@/services/device/files';

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** A kept photo's reference is a data URL, which survives a reload with the state that holds it. */
export const files: FileAdapter = {
  createUploadPart: readBlob,

  async keepPhoto(uri) {
    const blob = await readBlob(uri);
    return new Promise((resolve, reject) => {
      const reader = new FileReader();
      reader.onload = () => resolve(reader.result as string);
      reader.onerror = () => reject(new Error(`cannot read ${uri}`));
      reader.readAsDataURL(blob);
    });
  },

  getKeptPhotoUri: (reference) => reference,
  deleteKeptPhoto: () => undefined,
  clear: () => Promise.resolve(),
};
