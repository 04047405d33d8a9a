import { useTranslation } from 'react-i18next';

import { usePlatform } from '../../hooks/useAppContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useWalletRefresh } from '../../hooks/useWalletRefresh';
import { requestDefaultWallet, requestNoticePermission } from '../../store/device/thunks';
import { selectPayingCard, type TapReadiness } from '../../store/payment/selectors';
import { chooseNextPaymentCard } from '../../store/payment/thunks';

/** Returns the button that resolves `readiness`, if there is one. */
export function useReadinessFix(
  readiness: TapReadiness,
): { label: string; onPress: () => unknown } | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { systemUi } = usePlatform();
  const card = useAppSelector(selectPayingCard);
  const refreshWallet = useWalletRefresh();

  switch (readiness) {
    case 'nfcOff':
    case 'secureNfcOn':
      return {
        label: t('deviceCheck.openSettings.nfc'),
        onPress: () => systemUi.openSettings('nfc'),
      };
    case 'notDefaultWallet':
      return {
        label: t('walletSetup.defaultWallet.action'),
        onPress: () => dispatch(requestDefaultWallet()),
      };
    case 'noticesOff':
      return {
        label: t('walletSetup.notices.action'),
        onPress: () => dispatch(requestNoticePermission()),
      };
    case 'cardProvisioning':
    case 'fewKeys':
    case 'noKeys':
      return { label: t('dashboard.refreshCard'), onPress: refreshWallet };
    case 'cardSuspended':
      return (
        card && {
          label: t('dashboard.viewCard'),
          onPress: () => navigation.navigate('CardDetail', { walletCardId: card.id }),
        }
      );
    case 'cardRemoved':
      return {
        label: t('cardDetail.useDefaultCard'),
        onPress: () => dispatch(chooseNextPaymentCard(null)),
      };
    case 'noCard':
    case 'ready':
      return null;
  }
}
