import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '../../components/IconTile';
import { Panel } from '../../components/Panel';
import { PaymentRow } from '../../components/payment/PaymentRow';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { usePlatform } from '../../hooks/useAppContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import { formatDateTime } from '../../i18n/dateText';
import { selectHistory, selectTapReadiness } from '../../store/payment/selectors';
import { selectPaymentMode } from '../../store/preferences/selectors';

const MAX_ENTRY_COUNT = 3;

export function RecentPayments(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { clock, os } = usePlatform();
  const entries = useAppSelector(selectHistory).slice(0, MAX_ENTRY_COUNT);
  const isReady = useAppSelector(selectTapReadiness) === 'ready';
  const paymentMode = useAppSelector(selectPaymentMode);
  const instructionsKey = os === 'android' && paymentMode === 'secure' ? paymentMode : os;

  return (
    <View className="-mt-2">
      <View className="min-h-12 flex-row items-center justify-between">
        <Text role="heading" variant="heading">
          {t('dashboard.recent')}
        </Text>
        {entries.length > 0 && (
          <TextButton
            label={t('dashboard.seeAll')}
            onPress={() => navigation.navigate('Tabs', { screen: 'History' })}
          />
        )}
      </View>
      <Panel>
        {entries.map((entry) => (
          <PaymentRow
            key={entry.id}
            entry={entry}
            timeLabel={formatDateTime(t, entry.timeMs, clock.getTimeMs())}
          />
        ))}
        {entries.length === 0 && (
          <Row
            leading={<IconTile icon="contactless-payment" />}
            title={t('dashboard.noPayments')}
            subtitle={isReady ? t(`pay.instructions.${instructionsKey}`) : undefined}
          />
        )}
      </Panel>
    </View>
  );
}
