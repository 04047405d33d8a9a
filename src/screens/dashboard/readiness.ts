import type { IconName } from '../../components/Icon';
import type { TapReadiness } from '../../store/payment/selectors';
import type { Tone } from '../../styles/theme';

interface ReadinessAppearance {
  icon: IconName;
  tone: Tone;
  /** Whether a tap with the app open would fail, which disables the payment buttons. */
  isBlocking: boolean;
}

export const READINESS_APPEARANCE: Record<TapReadiness, ReadinessAppearance> = {
  ready: { icon: 'nfc-variant', tone: 'success', isBlocking: false },
  noticesOff: { icon: 'nfc-variant', tone: 'success', isBlocking: false },
  fewKeys: { icon: 'cloud-refresh-outline', tone: 'warning', isBlocking: false },
  secureNfcOn: { icon: 'cellphone-lock', tone: 'warning', isBlocking: false },
  notDefaultWallet: { icon: 'wallet-outline', tone: 'warning', isBlocking: false },
  noCard: { icon: 'credit-card-off-outline', tone: 'warning', isBlocking: true },
  cardRemoved: { icon: 'credit-card-off-outline', tone: 'warning', isBlocking: true },
  cardProvisioning: { icon: 'timer-sand', tone: 'warning', isBlocking: true },
  cardSuspended: { icon: 'pause', tone: 'danger', isBlocking: true },
  nfcOff: { icon: 'cellphone-nfc-off', tone: 'danger', isBlocking: true },
  noKeys: { icon: 'cloud-refresh-outline', tone: 'danger', isBlocking: true },
};
