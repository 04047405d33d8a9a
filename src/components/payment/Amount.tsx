import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { PaymentDetails } from '../../core/payment/types';
import { formatSignedAmount } from '../../i18n/amountText';
import { Text } from '../Text';

// The most characters that fit a 320-point screen at the `amount` size.
const MAX_FULL_SIZE_LENGTH = 10;

export function Amount({ payment }: { payment: PaymentDetails }): ReactNode {
  const { t } = useTranslation();
  const amount = formatSignedAmount(t, payment);
  return (
    <Text
      variant={amount.length > MAX_FULL_SIZE_LENGTH ? 'title' : 'amount'}
      maxFontSizeMultiplier={1.15}
      className="text-center"
    >
      {amount}
    </Text>
  );
}
