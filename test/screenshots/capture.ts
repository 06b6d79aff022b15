import { setTimeout } from 'node:timers/promises';
import { setPhoneSize } from '../e2e/support/fixtures';

const ANIMATION_MS = 350;
const TALL_PHONE = { width: 390, height: 844 };
const SHORT_PHONE = { width: 320, height: 568 };

/** Saves the current screen as screenshots/<variant>/<name>.png, in both themes and both sizes. */
export async function captureScreen(page, name) {
  await setTimeout(ANIMATION_MS);
  for (const size of [SHORT_PHONE, TALL_PHONE]) {
    await setPhoneSize(page, size);
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme });
      await setTimeout(100);
      await page.screenshot({
        path: `screenshots/${size.width}-${colorScheme}/${name}.png`,
      });
    }
  }
}
