import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader } from '../../components/Header';
import { IconTile } from '../../components/IconTile';
import { LinkRow } from '../../components/LinkRow';
import { Panel } from '../../components/Panel';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { SwitchRow } from '../../components/SwitchRow';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useBiometryIcon } from '../../hooks/useBiometryIcon';
import type { ScreenProps } from '../../routes/types';
import { disableBiometrics } from '../../store/auth/pinThunks';
import { selectAreBiometricsEnabled } from '../../store/auth/selectors';
import { PaymentModeOptions } from './PaymentModeOptions';

export function SecurityScreen({ navigation }: ScreenProps<'Security'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const areBiometricsEnabled = useAppSelector(selectAreBiometricsEnabled);
  const biometryIcon = useBiometryIcon();

  return (
    <Screen header={<BackHeader title={t('security.title')} />}>
      <Section title={t('security.modeSection')} footnote={t('security.abroadFootnote')}>
        <PaymentModeOptions />
      </Section>
      <Section title={t('security.unlockSection')}>
        <Panel>
          <LinkRow
            icon="dialpad"
            title={t('security.changePin')}
            onPress={() => navigation.navigate('ChangePin')}
          />
          <SwitchRow
            leading={<IconTile icon={biometryIcon ?? 'fingerprint'} />}
            title={t('pin.useBiometrics')}
            subtitle={biometryIcon ? undefined : t('security.noBiometrics')}
            isChecked={areBiometricsEnabled}
            isDisabled={!biometryIcon && !areBiometricsEnabled}
            onPress={() =>
              areBiometricsEnabled
                ? dispatch(disableBiometrics())
                : navigation.navigate('Verify', { purpose: 'enableBiometrics' })
            }
          />
        </Panel>
      </Section>
    </Screen>
  );
}
