import { expect, test } from '@playwright/test';
import { findViolations } from './auditPage';

const TARGET = 'width:44px;height:44px';
const HTML_BY_RULE = {
  'control without a role': `<div tabindex="0" style="${TARGET}">Go</div>`,
  'control without a label': `<button style="${TARGET}"></button>`,
  'target of 44 x 43': '<button style="width:44px;height:43px">Go</button>',
  'horizontal overflow': '<p style="width:500px">Save</p>',
  'vertical overflow':
    '<div style="height:5px;overflow:hidden"><p>Save</p></div>',
  'truncated text':
    '<p style="width:10px;overflow:hidden;text-overflow:ellipsis">Save</p>',
  'word broken across lines':
    '<p style="width:20px;overflow-wrap:break-word">Save</p>',
  'scroll view of 50':
    '<div style="height:50px;overflow:hidden auto"><p style="height:300px">Save</p></div>',
  'control under a toast': `<button style="${TARGET}">Go</button><div data-testid="toast" style="position:fixed;inset:0"></div>`,
};

for (const [rule, html] of Object.entries(HTML_BY_RULE)) {
  test(`the audit reports "${rule}"`, async ({ page }) => {
    await page.setContent(
      `<div id="phone" style="overflow:clip">${html}</div>`,
    );

    expect(await page.evaluate(findViolations, ['Save'])).toEqual([
      expect.stringContaining(rule),
    ]);
  });
}
