import { setTimeout } from 'node:timers/promises';
import { TEXT } from '../../src/constant/text';
import { expect, setPhoneSize } from '../e2e/support/fixtures';
import { findViolations } from './auditPage';

const ANIMATION_MS = 350;
const LAYOUT_MS = 100;
const TALL_PHONE = { width: 390, height: 844 };
const SHORT_PHONE = { width: 320, height: 568 };

// The last variant is the default, in which the test continues.
const VARIANTS = [
  ['390-large-text', TALL_PHONE, 'light', 2],
  ['320-dark', SHORT_PHONE, 'dark', 1],
  ['320-light', SHORT_PHONE, 'light', 1],
  ['390-dark', TALL_PHONE, 'dark', 1],
  ['390-light', TALL_PHONE, 'light', 1],
];

function collectStrings(value) {
  return typeof value === 'string'
    ? [value]
    : Object.values(value).flatMap(collectStrings);
}

const APP_STRINGS = collectStrings(TEXT);

/**
 * Saves the current screen as screenshots/<variant>/<name>.png and audits each layout.
 * A violation fails the test after its remaining screens are captured.
 */
export async function captureScreen(page, name) {
  await setTimeout(ANIMATION_MS);
  const violations = [];
  for (const [variant, size, colorScheme, fontScale] of VARIANTS) {
    await setPhoneSize(page, size);
    await page.emulateMedia({ colorScheme });
    await page.evaluate(scale => window.setFontScale(scale), fontScale);
    await setTimeout(LAYOUT_MS);
    await page.screenshot({ path: `screenshots/${variant}/${name}.png` });
    if (colorScheme === 'light') {
      const lines = await page.evaluate(findViolations, APP_STRINGS);
      violations.push(...lines.map(line => `${variant}/${name}: ${line}`));
    }
  }
  // The reporter prints failures only at the end of a long run.
  violations.forEach(violation => console.warn(violation));
  expect.soft(violations).toEqual([]);
}
