// Pictures every screen in both languages at two widths, into .cache/screenshots.
import { launch, LOCALES } from './drive/phone';
import { withPhone } from './drive/serve';
import { tour } from './drive/tour';

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 640 },
];
const SETTLE_MS = 600;

for (const language of ['ja', 'en'] as const) {
  for (const viewport of VIEWPORTS) {
    void withPhone({ locale: LOCALES[language], viewport }, async (page) => {
      await launch(page);
      await tour(page, language, async (name) => {
        await page.waitForTimeout(SETTLE_MS);
        await page.screenshot({
          path: `.cache/screenshots/${language}-${viewport.width}/${name}.png`,
        });
      });
    });
  }
}
