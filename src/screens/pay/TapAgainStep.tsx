import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FeaturedCard } from '../../components/card/FeaturedCard';
import { CloseHeader } from '../../components/Header';
import { PayButton } from '../../components/payment/PayButton';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useAppSelector } from '../../hooks/useAppStore';
import { usePreAuthSeconds } from '../../hooks/usePreAuthSeconds';
import { describeTapAgain } from '../../i18n/paymentText';
import { selectPayingCard } from '../../store/payment/selectors';
import type { AuthRequestStepProps } from './AuthRequestSteps';
import { CardSwitcher } from './CardSwitcher';
import { PulsingRings } from './PulsingRings';

export function TapAgainStep({ request, onClose }: AuthRequestStepProps): ReactNode {
  const { t } = useTranslation();
  const card = useAppSelector(selectPayingCard);
  const secondsLeft = usePreAuthSeconds();
  const { title, body } = describeTapAgain(t, request);
  useAnnouncement(title);

  return (
    <Screen
      header={<CloseHeader onClose={onClose} />}
      footer={
        <>
          <PayButton />
          <CardSwitcher variant="secondary" currentCardId={card?.id} />
        </>
      }
    >
      {card && <FeaturedCard card={card} />}
      <PulsingRings />
      <View className="pb-2">
        <Text role="heading" variant="title" className="pb-1 text-center">
          {title}
        </Text>
        <Text color="foreground-muted" className="text-center">
          {body}
        </Text>
        {secondsLeft !== null && (
          <Text role="timer" color="foreground-muted" className="text-center">
            {t('pay.secondsLeft', { count: secondsLeft })}
          </Text>
        )}
      </View>
    </Screen>
  );
}
