import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkRow } from '../../components/LinkRow';
import { usePlatform } from '../../hooks/useAppContext';

export function SupportRow({ phoneNumber }: { phoneNumber: string }): ReactNode {
  const { t } = useTranslation();
  const { systemUi } = usePlatform();
  return (
    <LinkRow
      icon="phone-outline"
      title={t('common.callSupport')}
      subtitle={phoneNumber}
      onPress={() => systemUi.dialNumber(phoneNumber)}
    />
  );
}
