import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FailureScreen } from '../../components/FailureScreen';
import { BackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import type { ApiFailure, EligibleCard } from '../../core/api/types';
import { useAction } from '../../hooks/useAction';
import { usePlatform } from '../../hooks/useAppContext';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useToast } from '../../hooks/useToast';
import { summarizeFailure } from '../../i18n/failureText';
import type { ScreenProps } from '../../routes/types';
import { addCard } from '../../store/account/cardThunks';
import { selectIsCardPayable } from '../../store/payment/selectors';
import { useGetEligibleCardsQuery, useGetTermsQuery } from '../../store/queries';
import { CardSelection } from './CardSelection';
import { ProvisioningFailure, ProvisioningProgress } from './Provisioning';

interface Attempt {
  card: EligibleCard;
  termsVersion: string;
  failure: ApiFailure | null;
}

export function AddCardScreen({ navigation }: ScreenProps<'AddCard'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { haptics } = usePlatform();
  const showToast = useToast();
  const cardsQuery = useGetEligibleCardsQuery();
  const termsQuery = useGetTermsQuery();
  const [attempt, setAttempt] = useState<Attempt | null>(null);

  const [provisionCard, isProvisioning] = useAction(
    async (card: EligibleCard, termsVersion: string) => {
      setAttempt({ card, termsVersion, failure: null });
      const result = await dispatch(addCard(card.id, termsVersion));
      if (result !== 'added' && !navigation.isFocused()) {
        showToast('error', summarizeFailure(t, result));
        return;
      }
      haptics.play(result === 'added' ? 'success' : 'error');
      if (result !== 'added') {
        setAttempt({ card, termsVersion, failure: result });
      } else if (navigation.isFocused()) {
        navigation.replace('CardAdded', { cardId: card.id });
      }
    },
  );

  // The bank can finish after the timeout, while its message is still on screen.
  const timedOutCardId = attempt?.failure === 'timeout' ? attempt.card.id : null;
  const lateCardId = useAppSelector((state) =>
    timedOutCardId !== null && selectIsCardPayable(state, timedOutCardId) ? timedOutCardId : null,
  );
  useEffect(() => {
    if (lateCardId !== null) {
      navigation.replace('CardAdded', { cardId: lateCardId });
    }
  }, [lateCardId, navigation]);

  async function reloadCards(): Promise<void> {
    setAttempt(null);
    await Promise.all([cardsQuery.refetch(), termsQuery.refetch()]);
  }

  if (attempt?.failure) {
    return (
      <ProvisioningFailure
        failure={attempt.failure}
        onRetry={() => provisionCard(attempt.card, attempt.termsVersion)}
        onChooseCard={reloadCards}
      />
    );
  }
  if (attempt && isProvisioning) {
    return <ProvisioningProgress card={attempt.card} />;
  }

  const isFetching = cardsQuery.isFetching || termsQuery.isFetching;
  const loadError = cardsQuery.error ?? termsQuery.error;
  if (loadError && !isFetching) {
    return (
      <FailureScreen
        title={t('addCard.title')}
        error={loadError}
        offlineBody={t('addCard.offline')}
        onRetry={reloadCards}
      />
    );
  }
  if (isFetching || !cardsQuery.data || !termsQuery.data) {
    return (
      <Screen header={<BackHeader title={t('addCard.title')} />}>
        <Skeleton shape="rows" />
      </Screen>
    );
  }
  return <CardSelection cards={cardsQuery.data} terms={termsQuery.data} onSubmit={provisionCard} />;
}
