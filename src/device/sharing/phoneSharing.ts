import {
  CachesDirectoryPath,
  exists,
  mkdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import Share from 'react-native-share';
import type { Sharing } from './sharing.types';

// react-native-share's Android FileProvider exposes the cache directory.
const SHARED_DIRECTORY = `${CachesDirectoryPath}/shared`;

export const phoneSharing: Sharing = {
  async shareFile({ name, mimeType, content }) {
    // The file stays there, since the target app reads it after the sheet closes.
    const path = `${SHARED_DIRECTORY}/${name}`;
    await mkdir(SHARED_DIRECTORY);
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

  async deleteSharedFiles() {
    if (await exists(SHARED_DIRECTORY)) {
      await unlink(SHARED_DIRECTORY);
    }
  },
};
