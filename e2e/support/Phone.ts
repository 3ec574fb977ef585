import { expect, type Locator, type Page } from '@playwright/test';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../../dev/environment';
import type {} from '../../dev/fakes/platform/browser';
import type { Switches } from '../../dev/fakes/platform/StandInControls';
import type { Login } from './company';
import { receiveCode } from './inbox';

type Name = string | RegExp;

/** Drives the preview as a user would: by role, label and visible text. */
export class Phone {
  constructor(readonly page: Page) {}

  async launch(): Promise<void> {
    await this.page.goto('/phone.html');
  }

  async enterCredentials({ email, password }: Login): Promise<void> {
    await this.fill('Email', email);
    await this.fill('Password', password);
    await this.tap('Sign in');
  }

  async signIn(login: Login, storeName = 'Downtown'): Promise<void> {
    await this.launch();
    await this.fill(
      'Code',
      await receiveCode(login.email, () => this.enterCredentials(login)),
    );
    await this.tap(new RegExp(`^${storeName}`));
    await expect(this.page.getByRole('tab', { name: 'Home' })).toBeVisible();
  }

  /** A string matches the whole name. With a sheet or a dialog open, the topmost button wins. */
  getButton(name: Name): Locator {
    return this.page.getByRole('button', { name, exact: true }).last();
  }

  /** Ignores the screens under the current one. */
  getText(text: Name): Locator {
    return this.page
      .getByText(text)
      .filter({ visible: true })
      .and(this.page.locator(':not([aria-hidden="true"] *)'))
      .first();
  }

  getField(label: string): Locator {
    return this.page.getByRole('textbox', { name: label, exact: true }).last();
  }

  async tap(name: Name): Promise<void> {
    await this.getButton(name).click();
  }

  async fill(label: string, text: string): Promise<void> {
    await this.getField(label).fill(text);
  }

  async search(text: string): Promise<void> {
    await this.page.getByRole('searchbox').last().fill(text);
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name, exact: true }).last().click();
  }

  async openModule(name: string): Promise<void> {
    await this.openTab('More');
    await this.tap(name);
    await this.waitForSheetToClose();
  }

  async chooseOption(name: Name): Promise<void> {
    await this.page.getByRole('radio', { name }).click();
  }

  async confirm(name: Name): Promise<void> {
    await this.page
      .getByRole('alertdialog')
      .getByRole('button', { name, exact: true })
      .click();
    await expect(this.page.getByRole('alertdialog')).toBeHidden();
  }

  async waitForSheetToClose(): Promise<void> {
    await expect(this.page.getByRole('dialog')).toHaveCount(0);
  }

  async setSwitches(switches: Partial<Switches>): Promise<void> {
    await this.page.evaluate(
      changes => window.standIns.setSwitches(changes),
      switches,
    );
  }

  /** Writes `.local/screenshots/<name>.png` once nothing is loading. */
  async captureScreen(name: string, { isLoading = false } = {}): Promise<void> {
    if (!isLoading) {
      await expect(
        this.page.getByRole('progressbar', { name: /Loading|Carregando/ }),
      ).toHaveCount(0);
    }
    const takeScreenshot = () =>
      this.page.screenshot({ animations: 'disabled' });
    await expect
      .poll(async () => (await takeScreenshot()).equals(await takeScreenshot()))
      .toBe(true);
    await this.page.screenshot({
      path: path.join(ROOT_DIRECTORY, '.local/screenshots', `${name}.png`),
    });
  }

  /** Captures the screen in light and in dark, at the current width and at 320. */
  async captureVariants(name: string): Promise<void> {
    const viewport = this.page.viewportSize()!;
    for (const size of [{ width: 320, height: 640 }, viewport]) {
      await this.page.setViewportSize(size);
      for (const colorScheme of ['dark', 'light'] as const) {
        await this.page.emulateMedia({ colorScheme });
        await this.captureScreen(`${name}-${size.width}-${colorScheme}`);
      }
    }
  }
}
