import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CardArt } from '../../components/card/CardArt';
import { BackHeader } from '../../components/Header';
import { Panel } from '../../components/Panel';
import { Screen } from '../../components/Screen';
import { SupportButton } from '../../components/SupportButton';
import { ValueRow } from '../../components/ValueRow';
import { MAX_KEY_COUNT } from '../../core/payment/constants';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useGoBackWhen } from '../../hooks/useGoBackWhen';
import { describeCard, getCardBadge } from '../../i18n/cardText';
import type { ScreenProps } from '../../routes/types';
import { selectWalletCard } from '../../store/account/selectors';
import { selectKeyCount, selectNextPaymentCardId } from '../../store/payment/selectors';
import { chooseNextPaymentCard } from '../../store/payment/thunks';
import { CardActions } from './CardActions';

const STATUS_TONES = { active: 'success', provisioning: 'warning', suspended: 'danger' } as const;

export function CardDetailScreen({ navigation, route }: ScreenProps<'CardDetail'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { walletCardId } = route.params;
  const card = useAppSelector((state) => selectWalletCard(state, walletCardId));
  const keyCount = useAppSelector((state) => selectKeyCount(state, walletCardId));
  const nextPaymentCardId = useAppSelector(selectNextPaymentCardId);
  useGoBackWhen(!card);
  if (!card) {
    return null;
  }

  function chooseForNextPayment(): void {
    dispatch(chooseNextPaymentCard(walletCardId));
    navigation.goBack();
  }

  const renderFooter = (): ReactNode => {
    if (card.id === nextPaymentCardId && !card.isDefault) {
      return (
        <Button
          variant="secondary"
          label={t('cardDetail.useDefaultCard')}
          onPress={() => dispatch(chooseNextPaymentCard(null))}
        />
      );
    }
    if (card.issuerStatus !== 'active') {
      return <SupportButton />;
    }
    return (
      card.status === 'active' &&
      !card.isDefault && (
        <Button label={t('cardDetail.useForNextPayment')} onPress={chooseForNextPayment} />
      )
    );
  };

  const badge = getCardBadge(t, card, nextPaymentCardId);
  const suspension = card.issuerStatus === 'active' ? 'byUser' : card.issuerStatus;
  return (
    <Screen header={<BackHeader title={t('cardDetail.title')} />} footer={renderFooter()}>
      <View accessible role="img" aria-label={describeCard(t, card, badge)}>
        <CardArt card={card} badge={badge} />
      </View>
      {card.status === 'suspended' && (
        <Banner icon="pause-circle-outline" message={t(`cardDetail.suspension.${suspension}`)} />
      )}
      <CardActions card={card} />
      <Panel>
        <ValueRow
          label={t('cardDetail.status')}
          value={<Badge label={t(`card.status.${card.status}`)} tone={STATUS_TONES[card.status]} />}
        />
        <ValueRow label={t('cardDetail.network')} value={t(`card.network.${card.network}`)} />
        <ValueRow label={t('cardDetail.expiry')} value={card.expiry} />
        {card.tokenLast4 !== null && (
          <ValueRow
            label={t('cardDetail.tokenNumber')}
            value={t('card.maskedNumber', { last4: card.tokenLast4 })}
          />
        )}
        {card.status === 'active' && (
          <ValueRow
            label={t('cardDetail.keyCount')}
            value={t('cardDetail.keyCountValue', {
              keyCount,
              maxKeyCount: Math.max(keyCount, MAX_KEY_COUNT),
            })}
          />
        )}
      </Panel>
    </Screen>
  );
}
