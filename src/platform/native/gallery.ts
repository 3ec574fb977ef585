import { launchImageLibrary, type Asset } from 'react-native-image-picker';
import type { TemporaryImage } from '../files';
import type { Gallery } from '../gallery';

const MAX_SIDE_PIXELS = 1920;

export const gallery: Gallery = {
  async pickImages(maxCount) {
    const { assets, errorCode } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: maxCount,
      maxWidth: MAX_SIDE_PIXELS,
      maxHeight: MAX_SIDE_PIXELS,
      // Below 1, the library encodes everything except PNG (and GIF on iOS) as JPEG.
      quality: 0.8,
      assetRepresentationMode: 'compatible',
    });
    if (errorCode) {
      throw new Error(`The image picker failed with errorCode ${errorCode}.`);
    }
    // Android before 13 does not enforce a `selectionLimit` above 1.
    return (assets ?? []).slice(0, maxCount).map(toTemporaryImage);
  },
};

function toTemporaryImage({ uri, type }: Asset): TemporaryImage {
  if (!uri || type === 'image/gif') {
    throw new Error(`The image picker gave no usable file (type: ${type}).`);
  }
  return { uri, mimeType: type === 'image/png' ? type : 'image/jpeg' };
}
