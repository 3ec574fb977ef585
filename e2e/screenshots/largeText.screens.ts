import { getDemoLogin } from '../support/company';
import { applyFontScale, stubWindowFontScale } from '../support/fontScale';
import { walkMainScreens } from '../support/mainScreens';
import { test } from '../support/test';

const FONT_SCALE = 2;

for (const width of [320, 390]) {
  test(`200% font scale at ${width} wide`, async ({ phone, page }) => {
    await page.setViewportSize({ width, height: 844 });
    await stubWindowFontScale(page, FONT_SCALE);
    await phone.signIn(getDemoLogin('olivia'));
    await walkMainScreens(phone, async screenName => {
      await applyFontScale(page, FONT_SCALE);
      await phone.captureScreen(`large-text-${width}-${screenName}`);
    });
  });
}
