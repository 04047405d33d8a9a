import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { FailureMessage } from '../../components/FailureScreen';
import { BackHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { StatusMessage } from '../../components/StatusMessage';
import { SupportButton } from '../../components/SupportButton';
import type { ApiFailure, EligibleCard } from '../../core/api/types';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { CardWithStatus } from './CardWithStatus';

export function ProvisioningProgress({ card }: { card: EligibleCard }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<BackHeader title={t('addCard.title')} />}>
      <StatusMessage
        illustration={<CardWithStatus card={card} isAdded={false} />}
        title={t('addCard.provisioning.title')}
        body={t('addCard.provisioning.body')}
      />
    </Screen>
  );
}

interface ProvisioningFailureProps {
  failure: ApiFailure;
  onRetry: () => unknown;
  onChooseCard: () => unknown;
}

export function ProvisioningFailure({
  failure,
  onRetry,
  onChooseCard,
}: ProvisioningFailureProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  function renderActions(): ReactNode {
    switch (failure) {
      case 'card_not_eligible':
      case 'card_suspended_by_issuer':
      case 'provisioning_refused':
        return (
          <>
            <Button label={t('addCard.chooseAnother')} onPress={onChooseCard} />
            <SupportButton variant="secondary" />
          </>
        );
      case 'card_already_in_wallet':
      case 'not_found':
        return <Button label={t('addCard.chooseAnother')} onPress={onChooseCard} />;
      case 'terms_outdated':
        return <Button label={t('addCard.terms.review')} onPress={onChooseCard} />;
      case 'card_limit_reached':
        return <Button label={t('addCard.backToWallet')} onPress={() => navigation.goBack()} />;
      default:
        return <Button label={t('common.retry')} onPress={onRetry} />;
    }
  }

  const body = failure === 'offline' || failure === 'timeout' ? t(`addCard.${failure}`) : undefined;
  return (
    <Screen header={<BackHeader title={t('addCard.title')} />} footer={renderActions()}>
      <FailureMessage failure={failure} body={body} />
    </Screen>
  );
}
