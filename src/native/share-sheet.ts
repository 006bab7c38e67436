import Share from 'react-native-share';
import type { ShareSheet } from '../services/share-sheet';
import { convertPathToUrl } from './file-url';

export const shareSheet: ShareSheet = {
  async shareFile(path, mimeType) {
    await Share.open({
      url: convertPathToUrl(path),
      type: mimeType,
      failOnCancel: false,
    });
  },
};
