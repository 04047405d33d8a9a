import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '../../components/IconTile';
import { Panel } from '../../components/Panel';
import { Row } from '../../components/Row';
import type { DeviceFailure } from '../../core/device/deviceCheck';
import { usePlatform } from '../../hooks/useAppContext';

// iOS has no API that reports developer mode.
const CHECKS = {
  android: ['nfcOff', 'noScreenLock', 'developerMode', 'compromised'],
  ios: ['nfcOff', 'noScreenLock', 'compromised'],
} as const;

export function DeviceChecklist({ failures }: { failures: readonly DeviceFailure[] }): ReactNode {
  const { t } = useTranslation();
  const { os } = usePlatform();

  function findFailure(check: DeviceFailure): DeviceFailure | undefined {
    const candidates = check === 'nfcOff' ? ['noNfc', 'notEligible', check] : [check];
    return failures.find((failure) => candidates.includes(failure));
  }

  return (
    <Panel>
      {CHECKS[os].map((check) => {
        const failure = findFailure(check);
        return failure ? (
          <Row
            key={check}
            leading={<IconTile icon="exclamation-thick" tone="warning" />}
            title={t(`deviceCheck.${failure}.failed`)}
          />
        ) : (
          <Row
            key={check}
            leading={<IconTile icon="check" tone="success" />}
            title={t(`deviceCheck.${check}.passed`)}
          />
        );
      })}
    </Panel>
  );
}
