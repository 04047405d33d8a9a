import type { ReactNode } from 'react';

import { requestAuthorization } from '../../bank/cardHostClient';
import { EXCHANGE_RATES, getMinorUnitsPerUnit } from '../../bank/exchangeRates';
import type { FakePhone } from '../../fakes/fakePhone';
import { runTerminal, type Sale } from '../../terminal/terminal';
import type { PhoneProps } from '../usePhoneState';
import { InputField, Section, SelectField, SwitchField } from './fields';
import { BANK_URL, useRequestStatus } from './useRequestStatus';

const CURRENCIES = {
  EUR: 'EUR',
  ...Object.fromEntries(EXCHANGE_RATES.map(({ currency }) => [currency, currency])),
  ZAR: 'ZAR (no rate)',
};
const COUNTRIES = {
  '203': 'Czechia',
  '250': 'France',
  '360': 'Indonesia',
  '392': 'Japan',
  '528': 'Netherlands',
  '710': 'South Africa',
  '756': 'Switzerland',
  '826': 'United Kingdom',
  '840': 'United States',
};
const OUTCOME_TEXTS = {
  seePhone: 'See phone',
  declined: 'Declined by phone',
  noCard: 'No card detected',
};
const AMOUNT_INPUT = { type: 'number', min: 0, max: 9_999_999_999, step: 0.01 };

function readSale(form: HTMLFormElement): Sale {
  const fields = new FormData(form);
  const readText = (name: string): string => fields.get(name) as string;
  const currency = readText('currency');
  const readAmount = (name: string): number =>
    Math.round(Number(readText(name)) * getMinorUnitsPerUnit(currency));

  return {
    amountMinor: readAmount('amount'),
    currency,
    countryCode: readText('country'),
    merchantName: readText('merchant'),
    verificationLimitMinor: readText('limit') === '' ? null : readAmount('limit'),
    type: fields.has('refund') ? 'refund' : 'purchase',
  };
}

/** Resolves to the text on the terminal's display. */
async function tapPhone(phone: FakePhone, sale: Sale): Promise<string> {
  const result = await runTerminal(phone.sendApdu, sale).finally(phone.endTap);
  if (result.outcome !== 'online') {
    return OUTCOME_TEXTS[result.outcome];
  }
  const decision = await requestAuthorization(BANK_URL, result.request);
  return decision.status === 'approved' ? 'Approved' : `Declined: ${decision.declineReason}`;
}

export function TerminalControls({ phone }: PhoneProps): ReactNode {
  const { isPending, statusText, runRequest } = useRequestStatus();

  return (
    <Section title="Terminal">
      <form
        onSubmit={(event) => {
          event.preventDefault();
          const sale = readSale(event.currentTarget);
          runRequest(() => tapPhone(phone, sale));
        }}
      >
        <InputField label="Amount" name="amount" defaultValue="12.00" required {...AMOUNT_INPUT} />
        <SelectField label="Currency" name="currency" options={CURRENCIES} defaultValue="EUR" />
        <SelectField label="Country" name="country" options={COUNTRIES} defaultValue="528" />
        <InputField label="Merchant" name="merchant" defaultValue="Corner Bakery" required />
        <InputField
          label="Verification limit"
          name="limit"
          placeholder="Not stated"
          {...AMOUNT_INPUT}
        />
        <SwitchField label="Refund" name="refund" />
        <div className="actions">
          <button className="pill" type="submit" disabled={isPending}>
            Tap phone
          </button>
        </div>
        <output aria-busy={isPending}>{statusText || 'Ready'}</output>
      </form>
    </Section>
  );
}
