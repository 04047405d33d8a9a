import type { ConsoleMessage, Locator, Page } from '@playwright/test';

import type { Customer } from '../../dev/bank/customers';
import { ControlPanel } from './controlPanel';
import { WalletApp, type PinOptions } from './walletApp';

function isAppError(message: ConsoleMessage): boolean {
  // The browser's own log of a failed request has no arguments.
  const isFromScript = message.args().length > 0;
  // react-native-modal listens to Android's back button, which react-native-web logs as an error.
  const isAboutBackButton = message.text().startsWith('BackHandler is not supported on web');
  return message.type() === 'error' && isFromScript && !isAboutBackButton;
}

/** The preview page: the app, the phone's own screens over it, and the panel beside it. */
export class Preview {
  readonly app: WalletApp;
  readonly panel: ControlPanel;
  /** The notices on the lock screen or home screen, newest first. */
  readonly notices: Locator;
  /** The app's uncaught errors and console errors. */
  readonly errors: string[] = [];

  private constructor(readonly page: Page) {
    this.app = new WalletApp(page.getByTitle('Taplet', { exact: true }).contentFrame());
    this.panel = new ControlPanel(page);
    this.notices = page.getByRole('list', { name: 'Notices' }).getByRole('listitem');
    page.on('pageerror', (error) => this.errors.push(error.message));
    page.on('console', (message) => {
      if (isAppError(message)) {
        this.errors.push(message.text());
      }
    });
  }

  static async open(page: Page): Promise<Preview> {
    const preview = new Preview(page);
    await page.goto(process.env.PREVIEW_URL!);
    return preview;
  }

  async restartApp(): Promise<void> {
    await this.page.reload();
  }

  /** Presses a button of the system's unlock, biometric or payment prompt. */
  async answerPrompt(buttonName: string): Promise<void> {
    await this.page.getByRole('dialog').getByRole('button', { name: buttonName }).click();
  }

  /** Chooses `customer` in the bank's sign-in sheet, which must be open. */
  async chooseCustomer(customer: Customer): Promise<void> {
    const bankPage = this.page.getByTitle('Bank sign-in').contentFrame();
    await bankPage.getByRole('button', { name: customer.name }).click();
  }

  async signIn(customer: Customer): Promise<void> {
    await this.app.pressButton('Sign in with your bank');
    await this.chooseCustomer(customer);
  }

  /** Ends on the empty Dashboard. */
  async enrolPhone(customer: Customer, options?: PinOptions): Promise<void> {
    await this.signIn(customer);
    await this.app.setPin(options);
  }

  /** Ends on the Dashboard, with all of the customer's cards added. */
  async setUpWallet(customer: Customer, options?: PinOptions): Promise<void> {
    await this.enrolPhone(customer, options);
    for (const card of customer.cards) {
      await this.app.addCard(card);
    }
  }
}
