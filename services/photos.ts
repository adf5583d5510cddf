import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

export type PhotoSource = 'camera' | 'library';

const MAX_EDGE_PIXELS = 1600;
const JPEG_QUALITY = 0.8;

async function resizePhoto({ uri, width, height }: ImagePicker.ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > MAX_EDGE_PIXELS) {
    context.resize(width > height ? { width: MAX_EDGE_PIXELS } : { height: MAX_EDGE_PIXELS });
  }
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // Otherwise the native bitmaps stay in memory until a garbage collection.
  context.release();
  image.release();
  return saved.uri;
}

/** Returns the URIs of up to `maxCount` resized JPEGs, or 'denied' without camera permission. */
export async function pickPhotos(
  source: PhotoSource,
  maxCount: number,
): Promise<string[] | 'denied'> {
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
    return 'denied';
  }
  const result =
    source === 'camera'
      ? await ImagePicker.launchCameraAsync()
      : await ImagePicker.launchImageLibraryAsync({
          allowsMultipleSelection: maxCount > 1,
          selectionLimit: maxCount,
        });
  const uris: string[] = [];
  // One at a time, because a decoded camera photo can take 200 MB.
  for (const asset of result.assets?.slice(0, maxCount) ?? []) uris.push(await resizePhoto(asset));
  return uris;
}

/** Reports whether `uri` names a photo on the server rather than on the phone. */
export function isUploadUrl(uri: string): boolean {
  return uri.startsWith('/uploads/');
}
