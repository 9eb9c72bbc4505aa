import type { Credentials } from '@mastrino/core';
import { i18n } from '@mastrino/mobile/src/i18n';
import type { SupportedLanguage } from '@mastrino/mobile/src/i18n/languages';
import type { TFunction } from 'i18next';
import type { Browser, Locator, Page } from 'playwright-core';

/** The browser's reports of failed requests, and two libraries' notices about running in a browser. */
const IGNORED_CONSOLE_MESSAGE =
  /^(Failed to load resource|Animated: `useNativeDriver`|could not find scrollable ref)/;

export const SMALL_VIEWPORT = { width: 360, height: 640 };

export interface PhoneOptions {
  language?: SupportedLanguage;
  colorScheme?: 'light' | 'dark';
  viewport?: { width: number; height: number };
  timezoneId?: string;
}

/** One installation of the app, driven as a user would: by the texts and labels on screen. */
export class Phone {
  readonly consoleProblems: string[] = [];

  private constructor(
    readonly page: Page,
    readonly t: TFunction,
  ) {
    page.on('pageerror', (error) => this.consoleProblems.push(error.stack ?? error.message));
    page.on('console', (message) => {
      const isProblem = ['error', 'warning'].includes(message.type());
      if (isProblem && !IGNORED_CONSOLE_MESSAGE.test(message.text()))
        this.consoleProblems.push(message.text());
    });
  }

  static async open(
    browser: Browser,
    url: string,
    { language = 'en', ...options }: PhoneOptions = {},
  ): Promise<Phone> {
    const context = await browser.newContext({
      viewport: { width: 390, height: 844 },
      locale: language,
      reducedMotion: 'reduce',
      ...options,
    });
    const phone = new Phone(await context.newPage(), i18n.getFixedT(language));
    await phone.page.goto(url);
    return phone;
  }

  /** The topmost element with exactly this text or accessibility label. */
  findElement(text: string | RegExp): Locator {
    const { page } = this;
    return page
      .getByText(text, { exact: true })
      .or(page.getByLabel(text, { exact: true }))
      .filter({ visible: true })
      .last();
  }

  findField(label: string): Locator {
    return this.page.getByRole('textbox', { name: label, exact: true }).last();
  }

  /** Taps each element in turn. */
  async tapElements(...texts: (string | RegExp)[]): Promise<void> {
    for (const text of texts) await this.findElement(text).click();
  }

  /** Taps the element's position twice, with time for the screen to change in between. */
  async doubleTapElement(text: string): Promise<void> {
    await this.findElement(text).dblclick({ delay: 50 });
  }

  /** Opens the preview's panel, taps each control in turn, and closes it. */
  tapPanelControls(...labels: string[]): Promise<void> {
    return this.tapElements('Preview panel', ...labels, 'Preview panel');
  }

  async fillFields(textByLabel: Record<string, string>): Promise<void> {
    for (const [label, text] of Object.entries(textByLabel)) await this.findField(label).fill(text);
  }

  async expectVisible(text: string | RegExp): Promise<void> {
    await this.findElement(text).waitFor();
  }

  async expectHidden(text: string | RegExp): Promise<void> {
    await this.findElement(text).waitFor({ state: 'hidden' });
  }

  /** A new screen ignores touches briefly. Taps wait for that on their own; gestures do not. */
  async waitUntilInteractive(text: string): Promise<void> {
    await this.findElement(text).hover();
  }

  async waitForSheetToClose(): Promise<void> {
    await this.page.getByRole('dialog').first().waitFor({ state: 'detached' });
  }

  readTextById(testId: string): Promise<string> {
    return this.page.getByTestId(testId).filter({ visible: true }).innerText();
  }

  async signIn({ email, password }: Credentials): Promise<void> {
    const { t } = this;
    await this.fillFields({ [t('account.email')]: email, [t('account.password')]: password });
    await this.tapElements(t('account.signIn'));
    await this.expectVisible(t('cloud.state.synced'));
  }

  setAirplaneMode(isOn: boolean): Promise<void> {
    return this.page.context().setOffline(isOn);
  }

  /** Kills the app and starts it at Home, keeping its stored data. */
  async restartApp(): Promise<void> {
    await this.page.goto(new URL(this.page.url()).origin);
  }
}
