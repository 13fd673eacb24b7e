import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export interface Sharing {
  /** A browser copies the text instead, and the caller should say so. */
  text(message: string): Promise<'shared' | 'copied'>;
  /** Opens the share sheet, which can also save or print. A browser downloads the file. */
  png(base64: string, fileName: string): Promise<void>;
}

export const sharing: Sharing = {
  async text(message) {
    await Share.share({ message });
    return 'shared';
  },
  async png(base64, fileName) {
    const file = new File(Paths.cache, fileName.replace(/[\\/:*?"<>|#%]/g, '_'));
    file.create({ overwrite: true });
    // react-native-svg breaks its base64 into lines, which iOS refuses to decode.
    file.write(base64.replace(/\s/g, ''), { encoding: 'base64' });
    await shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
  },
};
