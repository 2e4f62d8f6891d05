import { CachesDirectoryPath, writeFile } from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type { Sharing } from './sharing.types';

export const phoneSharing: Sharing = {
  async shareFile({ name, mimeType, content }) {
    // react-native-share's Android FileProvider exposes the cache directory.
    // The file stays there, since the target app reads it after the sheet closes.
    const path = `${CachesDirectoryPath}/${name}`;
    await writeFile(path, content, 'utf8');
    await Share.open({
      url: `file://${encodeURI(path)}`,
      type: mimeType,
      failOnCancel: false,
    });
  },

  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
};
