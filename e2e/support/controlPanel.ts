import { expect, type Locator, type Page } from '@playwright/test';

type SectionName = 'Terminal' | 'Phone' | 'Bank';

/** The fields of the terminal's form. */
export interface TerminalInput {
  amount: number;
  currency?: string;
  country?: string;
  merchant?: string;
  verificationLimit?: number;
  isRefund?: boolean;
}

async function readResult(section: Locator): Promise<string> {
  const status = section.getByRole('status');
  await expect(status).toHaveAttribute('aria-busy', 'false');
  return status.innerText();
}

export class ControlPanel {
  constructor(private readonly page: Page) {}

  /** In a narrow window, opens the collapsed panel for the duration of `action`. */
  private async operateSection<Result>(
    name: SectionName,
    action: (section: Locator) => Promise<Result>,
  ): Promise<Result> {
    const section = this.page.getByRole('region', { name, includeHidden: true });
    await section.waitFor({ state: 'attached' });
    if (await section.isVisible()) {
      return action(section);
    }
    const toggle = this.page.getByRole('button', { name: 'Controls' });
    await toggle.click();
    const result = await action(section);
    if (await section.isVisible()) {
      await toggle.click();
    }
    return result;
  }

  /** Runs the APDU exchange and the authorization, and returns what the terminal displays. */
  tapPhone({
    amount,
    currency = 'EUR',
    country = 'Netherlands',
    merchant = 'Corner Bakery',
    verificationLimit,
    isRefund = false,
  }: TerminalInput): Promise<string> {
    return this.operateSection('Terminal', async (terminal) => {
      await terminal.getByLabel('Amount').fill(String(amount));
      await terminal.getByLabel('Currency').selectOption(currency);
      await terminal.getByLabel('Country').selectOption(country);
      await terminal.getByLabel('Merchant').fill(merchant);
      await terminal.getByLabel('Verification limit').fill(String(verificationLimit ?? ''));
      await terminal.getByLabel('Refund').setChecked(isRefund);
      await terminal.getByRole('button', { name: 'Tap phone' }).click();
      return readResult(terminal);
    });
  }

  async makePayments(paymentCount: number, input: TerminalInput): Promise<void> {
    for (let index = 0; index < paymentCount; index++) {
      expect(await this.tapPhone(input)).toBe('Approved');
    }
  }

  setSwitch(label: string, isOn: boolean): Promise<void> {
    return this.operateSection('Phone', (phone) =>
      phone.getByRole('switch', { name: label, exact: true }).setChecked(isOn),
    );
  }

  async selectOption(label: string, option: string): Promise<void> {
    await this.operateSection('Phone', (phone) => phone.getByLabel(label).selectOption(option));
  }

  /** Restarts the app. */
  async selectSystem(system: 'Android' | 'iOS'): Promise<void> {
    await this.operateSection('Phone', (phone) =>
      Promise.all([
        this.page.waitForEvent('load'),
        phone.getByLabel('System').selectOption(system),
      ]),
    );
  }

  setDateOffset(days: number): Promise<void> {
    return this.operateSection('Phone', (phone) =>
      phone.getByLabel('Date offset').fill(String(days)),
    );
  }

  /** Returns "Done", or the server's reason for refusing. */
  runBankAction(
    name: 'Support unlock' | 'Remove device' | 'Suspend' | 'Resume',
    last4?: string,
  ): Promise<string> {
    return this.operateSection('Bank', async (bank) => {
      const scope = last4 ? bank.getByRole('group', { name: last4 }) : bank;
      await scope.getByRole('button', { name }).click();
      return readResult(bank);
    });
  }

  getReadout(label: 'Screen-on total' | 'Unlocked total' | 'Payment keys'): Locator {
    return this.page.locator(`dt:text-is("${label}") + dd`);
  }
}
