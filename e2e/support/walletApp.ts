import { expect, type FrameLocator, type Locator } from '@playwright/test';

import type { BankCard } from '../../dev/bank/customers';

export const PIN = '274913';
const WRONG_PIN = '905172';

export interface PinOptions {
  pin?: string;
  useBiometrics?: boolean;
}

/** The app's screens, found by their roles and labels. */
export class WalletApp {
  constructor(readonly frame: FrameLocator) {}

  getButton(name: string | RegExp): Locator {
    return this.frame.getByRole('button', { name, exact: true });
  }

  getHeading(name: string): Locator {
    return this.frame.getByRole('heading', { name, exact: true });
  }

  /** Screens lower in the navigation stack stay in the document, hidden. */
  getText(text: string | RegExp): Locator {
    return this.frame.getByText(text).filter({ visible: true });
  }

  /** Returns the card in the Dashboard's carousel. */
  getCard({ network, last4 }: BankCard): Locator {
    return this.getButton(new RegExp(`^${network} ${last4},`, 'i'));
  }

  getPaymentRows(): Locator {
    return this.getButton(/, (Approved|Declined|Waiting for bank|Not confirmed|Reversed),/);
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await this.getButton(name).click();
  }

  async openTab(name: 'Wallet' | 'History' | 'Settings'): Promise<void> {
    await this.frame.getByRole('tab', { name }).click();
    await expect(this.getHeading(name)).toBeVisible();
  }

  async enterPin(pin = PIN): Promise<void> {
    for (const digit of pin) {
      await this.pressButton(digit);
    }
  }

  async enterWrongPins(attemptCount: number): Promise<void> {
    await this.enterPin(WRONG_PIN.repeat(attemptCount));
  }

  async unlockWithPin(pin = PIN): Promise<void> {
    await this.enterPin(pin);
    await expect(this.getHeading('Wallet')).toBeVisible();
  }

  async setPin({ pin = PIN, useBiometrics = false }: PinOptions = {}): Promise<void> {
    await expect(this.getHeading('Choose your app PIN')).toBeVisible();
    if (useBiometrics) {
      await this.frame.getByRole('switch', { name: 'Use biometrics' }).check();
    }
    await this.enterPin(pin);
    await expect(this.getHeading('Confirm your PIN')).toBeVisible();
    await this.unlockWithPin(pin);
  }

  /** Starts and ends on the Dashboard. */
  async addCard({ last4 }: BankCard): Promise<void> {
    await this.pressButton('Add card');
    await this.frame.getByRole('radio', { name: last4 }).check();
    await this.frame.getByRole('checkbox', { name: 'I accept the wallet terms' }).check();
    await this.pressButton('Add card');
    await expect(this.getHeading('Card added')).toBeVisible();
    await this.pressButton('Done');
  }

  /** Ends on the Dashboard. */
  async enableSecureMode(): Promise<void> {
    const option = this.frame.getByRole('radio', { name: 'Pay securely' });
    await this.openTab('Settings');
    await this.pressButton('Security and PIN');
    await option.click();
    await expect(option).toBeChecked();
    await this.pressButton('Back');
    await this.openTab('Wallet');
  }

  /** Starts on the Dashboard. */
  async removeCard(card: BankCard): Promise<void> {
    await this.getCard(card).click();
    await this.pressButton('Remove');
    await this.pressButton('Remove card');
  }
}
