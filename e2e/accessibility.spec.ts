import AxeBuilder from '@axe-core/playwright';
import { expect, type Locator } from '@playwright/test';
import { sizes } from '@theme/metrics';
import { allScenes } from './scenes/allScenes';
import { test } from './support/AppPage';
import { SMALL_PHONE_VIEWPORT } from './support/baseConfig';

test.use({ viewport: SMALL_PHONE_VIEWPORT, contextOptions: { reducedMotion: 'reduce' } });

function findSmallTargets(phone: Locator): Promise<string[]> {
  return phone
    .locator('[role=button], [role=radio], [role=switch], [role=tab], input, textarea')
    .filter({ visible: true })
    .evaluateAll(
      (elements: HTMLElement[], minimumSize) =>
        elements
          .filter(
            ({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minimumSize,
          )
          .map((element) => element.ariaLabel ?? element.innerText),
      sizes.touchTarget,
    );
}

for (const [name, openScene] of allScenes) {
  test(`${name} is accessible`, async ({ app, page }) => {
    await openScene(app);
    const { violations } = await new AxeBuilder({ page }).analyze();
    const seriousFindings = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
    expect(seriousFindings).toEqual([]);
    expect(await findSmallTargets(app.phone)).toEqual([]);
  });
}
