import { useRef } from 'react';

import { useUploadPhotoMutation } from '@/services/api/uploads';
import { isUploadUrl } from '@/services/photos';

/** Returns a function that gives the server URL of each photo. A retry uploads only what is missing. */
export function useUploadPhotos(): (uris: string[]) => Promise<string[]> {
  const [uploadPhoto] = useUploadPhotoMutation();
  const urlsByUri = useRef(new Map<string, string>());

  async function getUrl(uri: string): Promise<string> {
    if (isUploadUrl(uri)) return uri;
    const url = urlsByUri.current.get(uri) ?? (await uploadPhoto(uri).unwrap()).url;
    urlsByUri.current.set(uri, url);
    return url;
  }

  return (uris) => Promise.all(uris.map(getUrl));
}
