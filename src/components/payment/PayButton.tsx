import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlatform } from '../../hooks/useAppContext';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useToast } from '../../hooks/useToast';
import { startPresentment } from '../../store/payment/thunks';
import { Button } from '../Button';

/** Opens the iOS payment sheet. Android always listens for a terminal, so it has no button. */
export function PayButton(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { os } = usePlatform();
  const showToast = useToast();
  if (os !== 'ios') {
    return null;
  }

  async function handlePress(): Promise<void> {
    try {
      await dispatch(startPresentment(t('pay.holdToTerminal')));
    } catch {
      showToast('error', t('pay.presentmentFailed'));
    }
  }

  return <Button icon="contactless-payment" label={t('pay.action')} onPress={handlePress} />;
}
