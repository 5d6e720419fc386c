import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { ShareSheet } from '@services/adapters';

export const shareSheet: ShareSheet = {
  async shareFile({ fileName, mimeType, content }) {
    // On Android the receiving app can read the file after `shareAsync` resolves, so the next
    // export deletes it.
    const directory = new Directory(Paths.cache, 'exports');
    if (directory.exists) {
      directory.delete();
    }
    directory.create();

    const file = new File(directory, fileName);
    file.create();
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },
};
