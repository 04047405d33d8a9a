import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlatform } from '../hooks/useAppContext';
import { useAppSelector } from '../hooks/useAppStore';
import { selectBankConfig } from '../store/account/selectors';
import { Button, type ButtonVariant } from './Button';

export function SupportButton({ variant }: { variant?: ButtonVariant }): ReactNode {
  const { t } = useTranslation();
  const { systemUi } = usePlatform();
  const config = useAppSelector(selectBankConfig);
  if (!config) {
    return null;
  }
  return (
    <Button
      variant={variant}
      icon="phone-outline"
      label={t('common.callSupport')}
      onPress={() => systemUi.dialNumber(config.supportPhoneNumber)}
    />
  );
}
