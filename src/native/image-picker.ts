import { launchImageLibrary } from 'react-native-image-picker';
import { ImageDecodeError } from '../services/image-codec';
import type { ImagePicker } from '../services/image-picker';
import { convertUrlToPath } from './file-url';

export const imagePicker: ImagePicker = {
  async pickImage() {
    // The compatible representation of a HEIC photo is a JPEG.
    const { didCancel, errorMessage, assets } = await launchImageLibrary({
      mediaType: 'photo',
      assetRepresentationMode: 'compatible',
    });
    if (didCancel) {
      return null;
    }
    const { uri, width = 0, height = 0 } = assets?.[0] ?? {};
    if (!uri || width <= 0 || height <= 0) {
      throw new ImageDecodeError(
        errorMessage ?? `the picked image has size ${width}x${height}`,
      );
    }
    return { path: convertUrlToPath(uri), width, height };
  },
};
