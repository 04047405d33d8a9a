import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import type { IconName } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { StatusIcon, StatusMessage } from '../../components/StatusMessage';
import { SupportButton } from '../../components/SupportButton';
import type { DeviceFailure } from '../../core/device/deviceCheck';
import { usePlatform } from '../../hooks/useAppContext';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import type { SystemUi } from '../../platform/types';
import { selectDeviceFailures } from '../../store/device/selectors';
import { checkDevice } from '../../store/device/thunks';
import { DeviceChecklist } from './DeviceChecklist';

type SettingsPage = Parameters<SystemUi['openSettings']>[0];

const FAILURES: Record<DeviceFailure, { icon: IconName; settingsPage?: SettingsPage }> = {
  noNfc: { icon: 'cellphone-nfc-off' },
  notEligible: { icon: 'cellphone-off' },
  compromised: { icon: 'shield-alert-outline' },
  noScreenLock: { icon: 'cellphone-lock', settingsPage: 'security' },
  developerMode: { icon: 'cellphone-cog', settingsPage: 'developer' },
  nfcOff: { icon: 'cellphone-nfc', settingsPage: 'nfc' },
};

export function DeviceCheckScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { os, systemUi } = usePlatform();
  const failures = useAppSelector(selectDeviceFailures);
  const [failure] = failures;
  if (!failure) {
    return null;
  }

  const { icon, settingsPage } = FAILURES[failure];
  // iOS has no link to a page of the system's settings, so the text gives the way there.
  const body =
    os === 'ios' && failure === 'noScreenLock'
      ? t('deviceCheck.noScreenLock.iosBody')
      : t(`deviceCheck.${failure}.body`);
  const footer =
    settingsPage && os === 'android' ? (
      <Button
        label={t(`deviceCheck.openSettings.${settingsPage}`)}
        onPress={() => systemUi.openSettings(settingsPage)}
      />
    ) : (
      <>
        <Button label={t('deviceCheck.checkAgain')} onPress={() => dispatch(checkDevice())} />
        <SupportButton variant="secondary" />
      </>
    );

  return (
    <Screen footer={footer}>
      <StatusMessage
        illustration={<StatusIcon icon={icon} tone={settingsPage ? 'warning' : 'danger'} />}
        title={t(`deviceCheck.${failure}.title`)}
        body={body}
      >
        <DeviceChecklist failures={failures} />
      </StatusMessage>
    </Screen>
  );
}
