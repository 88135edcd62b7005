import { randomUUID } from 'node:crypto';

import { expect, test, type Page } from '@playwright/test';

import type { Locale } from '@/domain/profile';
import { createTranslations } from '@/locales/createTranslations';
import { createOnboardingAnswers, createPurpose } from '@test/factories';

import type { RecordSet } from '../../dev/recordSet';
import type { AccountSeed } from '../../dev/seedAccount';
import { API_URL } from './environment';

type Role = Parameters<Page['getByRole']>[0];

/** Operates the app on one device. Devices with the same `subject` share an account. */
export class AppDriver {
  readonly t;

  constructor(
    readonly page: Page,
    readonly locale: Locale = 'en',
    readonly subject: string = randomUUID(),
  ) {
    this.t = createTranslations(locale).t;
  }

  /** Opens the Welcome screen. `seed` is written when the test signs in. */
  async launch(seed?: AccountSeed) {
    await this.page.addInitScript(
      (configuration) => {
        globalThis.norteTestConfiguration = configuration;
      },
      { apiUrl: API_URL, login: { subject: this.subject, seed } },
    );
    await this.page.goto('/');
  }

  async signIn(seed?: AccountSeed) {
    await this.launch(seed);
    await this.pressControl(this.t('welcome.signIn.apple'));
  }

  /** Signs in to an account that has a purpose, AI consent and `records`. */
  async openHome(records: RecordSet = {}) {
    await this.signIn({
      records: {
        purpose: [createPurpose()],
        onboardingAnswers: [createOnboardingAnswers()],
        ...records,
      },
    });
    await this.waitForHome();
  }

  async openDemoHome() {
    await this.signIn({ hasDemoData: true });
    await this.waitForHome();
  }

  async waitForHome() {
    await this.getControl(this.t('tabs.Home'), 'tab').waitFor({ timeout: 60_000 });
  }

  getControl(name: string | RegExp, role: Role = 'button') {
    return this.page.getByRole(role, { name, exact: true });
  }

  /** Leaves out the screens below the current one, which stay mounted. */
  getText(text: string | RegExp) {
    return this.page.getByText(text).and(this.page.locator(':not([aria-hidden="true"] *):visible'));
  }

  async pressControl(name: string | RegExp, role: Role = 'button') {
    await this.getControl(name, role).click();
  }

  async fillField(label: string, text: string) {
    await this.getControl(label, 'textbox').fill(text);
  }

  async answerDialog(buttonName: string) {
    await this.page
      .getByRole('alertdialog')
      .getByRole('button', { name: buttonName, exact: true })
      .click();
  }

  async setOffline(isOffline: boolean) {
    await this.page.context().setOffline(isOffline);
  }

  /** Writes `screenshots/<variant>/<name>.png` once two consecutive frames are identical. */
  async captureScreenshot(name: string) {
    const path = `screenshots/${test.info().project.name.replace('screenshots-', '')}/${name}.png`;
    let previousImage: Buffer | undefined;
    await expect
      .poll(async () => {
        const image = await this.page.screenshot({ path, animations: 'disabled' });
        const isStable = previousImage?.equals(image);
        previousImage = image;
        return isStable;
      })
      .toBe(true);
  }
}
