import { Mutex } from 'async-mutex';
import RNFS from 'react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import { createId } from '../../domain/ids';
import type { ShareService } from '../platform';

// Android can share only from the cache directory.
const SHARE_DIRECTORY = `${RNFS.CachesDirectoryPath}/shared`;
// Half an inch, on iOS. Android takes the margins of the document's @page rule.
const PDF_PADDING_POINTS = 36;

async function shareNewFile(
  fileName: string,
  type: string,
  createFile: (path: string) => Promise<unknown>,
): Promise<void> {
  // The receiving app may read the file later, so each export keeps a directory of its own.
  const directory = `${SHARE_DIRECTORY}/${createId()}`;
  const path = `${directory}/${fileName.replace(/[^\w.-]+/g, '-')}`;
  await RNFS.mkdir(directory);
  await createFile(path);
  await Share.open({ url: `file://${path}`, type, failOnCancel: false });
}

export function createNativeShareService(): ShareService {
  // The converter runs one conversion at a time.
  const pdfMutex = new Mutex();
  return {
    async shareText(message) {
      await Share.open({ message, failOnCancel: false });
    },
    shareFile: ({ fileName, mime, content }) =>
      shareNewFile(fileName, mime, path =>
        RNFS.writeFile(path, content, 'utf8'),
      ),
    sharePdf: ({ fileName, html }) =>
      shareNewFile(fileName, 'application/pdf', async path => {
        // `fileName` is not passed: Android's converter writes it to the system log.
        const { filePath } = await pdfMutex.runExclusive(() =>
          generatePDF({
            html,
            bgColor: '#FFFFFF',
            padding: PDF_PADDING_POINTS,
          }),
        );
        await RNFS.moveFile(filePath, path);
      }),
    async removeSharedFiles() {
      if (await RNFS.exists(SHARE_DIRECTORY)) {
        await RNFS.unlink(SHARE_DIRECTORY);
      }
    },
  };
}
