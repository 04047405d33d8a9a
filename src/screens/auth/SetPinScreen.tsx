import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BrandHeader } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { Panel } from '../../components/Panel';
import { NewPinForm } from '../../components/pin/NewPinForm';
import { Screen } from '../../components/Screen';
import { SwitchRow } from '../../components/SwitchRow';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useBiometryIcon } from '../../hooks/useBiometryIcon';
import { setInitialPin } from '../../store/auth/pinThunks';

export function SetPinScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const biometryIcon = useBiometryIcon();
  const [isBiometricsChecked, setIsBiometricsChecked] = useState(false);

  const biometricsSwitch = biometryIcon && (
    <Panel>
      <SwitchRow
        title={t('pin.useBiometrics')}
        leading={<Icon name={biometryIcon} />}
        isChecked={isBiometricsChecked}
        onPress={() => setIsBiometricsChecked(!isBiometricsChecked)}
      />
    </Panel>
  );

  return (
    <Screen header={<BrandHeader />}>
      <NewPinForm
        title={t('pin.choose')}
        footer={biometricsSwitch}
        onSubmit={(pin) => dispatch(setInitialPin(pin, { useBiometrics: isBiometricsChecked }))}
      />
    </Screen>
  );
}
