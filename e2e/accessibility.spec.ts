import {
  findHorizontalOverflow,
  findSmallTargets,
  findUnnamedControls,
} from './support/accessibility';
import { getDemoLogin } from './support/company';
import { walkMainScreens } from './support/mainScreens';
import { expect, test } from './support/test';

test.use({ viewport: { width: 320, height: 700 } });

test('the main screens are accessible at 320 wide', async ({ phone, page }) => {
  await phone.signIn(getDemoLogin('olivia'));
  await walkMainScreens(phone, async screenName => {
    const findViolations = async () => [
      ...(await findUnnamedControls(page)),
      ...(await findSmallTargets(page)),
      ...(await findHorizontalOverflow(page)),
    ];
    // Polling lets a sheet or a tab finish sliding in.
    await expect.poll(findViolations, { message: screenName }).toEqual([]);
  });
});
