import path from 'node:path';
import { allScenes } from './scenes/allScenes';
import { test } from './support/AppPage';
import { PHONE_VIEWPORT, PROJECT_DIRECTORY, SMALL_PHONE_VIEWPORT } from './support/baseConfig';

/** Long enough for a resize, a theme change and the layout that follows them. */
const SETTLE_TIME_MS = 250;

test.use({ deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } });

for (const viewport of [PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT]) {
  const size = `${viewport.width}x${viewport.height}`;
  for (const [name, openScene] of allScenes) {
    test(`${name} at ${size}`, async ({ app, page }) => {
      await page.setViewportSize(viewport);
      await openScene(app);
      for (const colorScheme of ['light', 'dark'] as const) {
        await page.emulateMedia({ colorScheme });
        await page.waitForTimeout(SETTLE_TIME_MS);
        await page.screenshot({
          path: path.join(
            PROJECT_DIRECTORY,
            'build/screenshots',
            `${size}-${colorScheme}`,
            `${name}.png`,
          ),
        });
      }
    });
  }
}
