import { setStringAsync } from 'expo-clipboard';
import type { Sharing } from './sharing';

export const sharing: Sharing = {
  async text(message) {
    await setStringAsync(message);
    return 'copied';
  },
  async png(base64, fileName) {
    const link = document.createElement('a');
    link.href = `data:image/png;base64,${base64}`;
    link.download = fileName;
    link.click();
  },
};
