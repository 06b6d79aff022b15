import { join } from 'node:path';
import { ROOT_DIRECTORY } from '../../dev/stack/paths';
import { startStack } from '../e2e/support/globalSetup';

const FONT_SCALE_PLUGIN = {
  name: 'font-scale',
  enforce: 'pre',
  resolveId: {
    filter: { id: /^react-native(-web)?$/ },
    handler: (_id, importer) =>
      importer?.startsWith(join(ROOT_DIRECTORY, 'src'))
        ? join(__dirname, 'scaledReactNative.tsx')
        : null,
  },
};

export default function startScreenshotStack() {
  return startStack([FONT_SCALE_PLUGIN]);
}
