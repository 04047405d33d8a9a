import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../components/Badge';
import { FailureScreen } from '../../components/FailureScreen';
import { BackHeader } from '../../components/Header';
import { IconTile } from '../../components/IconTile';
import { Panel } from '../../components/Panel';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import type { DeviceSummary } from '../../core/api/types';
import { usePlatform } from '../../hooks/useAppContext';
import { useAppSelector } from '../../hooks/useAppStore';
import { useLayout } from '../../hooks/useLayout';
import { formatDateTime } from '../../i18n/dateText';
import { selectBankConfig } from '../../store/account/selectors';
import { selectDeviceId } from '../../store/auth/selectors';
import { useGetDevicesQuery } from '../../store/queries';
import { RemoveDeviceButton } from './RemoveDeviceButton';
import { SupportRow } from './SupportRow';

function DeviceRow({ device }: { device: DeviceSummary }): ReactNode {
  const { t } = useTranslation();
  const { clock } = usePlatform();
  const { isCompact } = useLayout();
  const isThisPhone = useAppSelector(selectDeviceId) === device.id;
  const lastUsed = formatDateTime(t, Date.parse(device.lastUsedAt), clock.getTimeMs());
  const lockedBadge = device.status === 'locked' && (
    <Badge label={t('devices.locked')} tone="danger" />
  );

  return (
    <Row
      leading={<IconTile icon="cellphone" />}
      title={device.label}
      isStacked={isCompact}
      subtitle={t('devices.summary', { count: device.cardCount, lastUsed })}
      detail={isThisPhone ? <Badge label={t('devices.thisPhone')} tone="success" /> : lockedBadge}
    />
  );
}

function moveToFront(devices: DeviceSummary[], deviceId: string | null): DeviceSummary[] {
  return [
    ...devices.filter(({ id }) => id === deviceId),
    ...devices.filter(({ id }) => id !== deviceId),
  ];
}

export function DevicesScreen(): ReactNode {
  const { t } = useTranslation();
  const config = useAppSelector(selectBankConfig);
  const thisDeviceId = useAppSelector(selectDeviceId);
  const { data: devices, error, isFetching, refetch } = useGetDevicesQuery();
  if (error && !isFetching) {
    return (
      <FailureScreen
        title={t('devices.title')}
        error={error}
        offlineBody={t('devices.offline')}
        onRetry={refetch}
      />
    );
  }

  return (
    <Screen
      header={<BackHeader title={t('devices.title')} />}
      footer={<RemoveDeviceButton />}
      onRefresh={refetch}
    >
      <Text color="foreground-muted">{t('devices.introduction')}</Text>
      {devices ? (
        <Panel>
          {moveToFront(devices, thisDeviceId).map((device) => (
            <DeviceRow key={device.id} device={device} />
          ))}
        </Panel>
      ) : (
        <Skeleton shape="rows" />
      )}
      {config && (
        <Section title={t('devices.lostPhone')}>
          <Panel>
            <SupportRow phoneNumber={config.supportPhoneNumber} />
          </Panel>
        </Section>
      )}
    </Screen>
  );
}
