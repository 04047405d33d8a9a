import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BrandHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { StatusIcon, StatusMessage } from '../../components/StatusMessage';
import { SupportButton } from '../../components/SupportButton';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectBankConfig } from '../../store/account/selectors';

export function LockedScreen(): ReactNode {
  const { t } = useTranslation();
  const config = useAppSelector(selectBankConfig);
  return (
    <Screen header={<BrandHeader />} footer={<SupportButton />}>
      <StatusMessage
        illustration={<StatusIcon icon="lock-outline" tone="danger" />}
        title={t('locked.title')}
        body={t('locked.body')}
      >
        <Text selectable variant="heading" className="text-center">
          {config?.supportPhoneNumber}
        </Text>
      </StatusMessage>
    </Screen>
  );
}
