import { api, type Upload } from './generated';
import type { Device } from '../device/types';

const UPLOAD_TIMEOUT_MS = 120_000;

export const uploadsApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** Uploads the photo at a local URI. */
    uploadPhoto: build.mutation<Upload, string>({
      async queryFn(uri, { extra }, _, baseQuery) {
        const body = new FormData();
        body.append('file', await (extra as Device).files.createUploadPart(uri));
        const request = { url: '/uploads', method: 'POST', body, timeout: UPLOAD_TIMEOUT_MS };
        const result = await baseQuery(request);
        return result.error ? { error: result.error } : { data: result.data as Upload };
      },
    }),
  }),
});

export const { useUploadPhotoMutation } = uploadsApi;
