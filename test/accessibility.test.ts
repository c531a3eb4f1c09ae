import axe from 'axe-core';
import { expect, test } from 'vitest';

import { en } from '../apps/mobile/src/i18n/en';
import { ja } from '../apps/mobile/src/i18n/ja';
import { ko } from '../apps/mobile/src/i18n/ko';
import { findLayoutFaults, scaleText } from './support/layout';
import { useStack } from './support/stack';
import { tour } from './support/tour';

const install = useStack();

/** With `WARMREAD_SCREENSHOTS` set to a folder, each screen is saved there to look at. */
async function saveScreenshot(page, name) {
  const folder = process.env.WARMREAD_SCREENSHOTS;
  if (folder) await page.screenshot({ path: `${folder}/${name.replaceAll(' ', '-')}.png` });
}

test.each(['dark', 'light'])(
  'axe-core finds nothing serious on any screen in the %s theme',
  async colorScheme => {
    const app = await install({
      passAgeGate: false,
      colorScheme,
      viewport: { width: 390, height: 844 },
    });
    await tour(app, en, async screen => {
      await app.page.evaluate(axe.source);
      const { violations } = await app.page.evaluate(() =>
        window.axe.run({ resultTypes: ['violations'] })
      );
      const serious = violations.filter(
        ({ impact }) => impact === 'serious' || impact === 'critical'
      );
      expect
        .soft(
          serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
          screen
        )
        .toEqual([]);
      await saveScreenshot(app.page, `${colorScheme} ${screen}`);
    });
  }
);

test.each([
  ['en-US', en],
  ['ko-KR', ko],
  ['ja-JP', ja],
])(
  'nothing is clipped at 320 points in %s, with text at 100 or 200 percent',
  async (locale, words) => {
    const app = await install({
      passAgeGate: false,
      locale,
      viewport: { width: 320, height: 640 },
    });
    await tour(app, words, async screen => {
      expect.soft(await app.page.evaluate(findLayoutFaults), screen).toEqual([]);
      await saveScreenshot(app.page, `${locale} ${screen}`);
      await app.page.evaluate(scaleText, 2);
      expect.soft(await app.page.evaluate(findLayoutFaults), `${screen}, large text`).toEqual([]);
      await saveScreenshot(app.page, `large ${locale} ${screen}`);
      await app.page.evaluate(scaleText, 0.5);
    });
  }
);
