import { Image, type ImageProps } from 'expo-image';

import { useDevice } from '@/hooks/useRuntime';
import { useAppSelector } from '@/hooks/useStore';
import type { UploadSize } from '@/services/api/generated';
import { isUploadUrl } from '@/services/photos';

interface PhotoProps extends Pick<ImageProps, 'style' | 'contentFit'> {
  /** An upload's URL, or the URI of a photo on the phone. */
  uri: string;
  size: UploadSize;
  label: string;
}

export function Photo({ uri, size, label, ...imageProps }: PhotoProps) {
  const { apiUrl } = useDevice();
  const token = useAppSelector((state) => state.session.token);
  if (!token) return null;
  const source = isUploadUrl(uri)
    ? { uri: `${apiUrl}${uri}?size=${size}`, headers: { Authorization: `Bearer ${token}` } }
    : { uri };
  return (
    <Image
      {...imageProps}
      source={source}
      recyclingKey={uri}
      accessibilityLabel={label}
      transition={120}
    />
  );
}
