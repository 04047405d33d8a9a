import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader } from '../../components/Header';
import { NewPinForm } from '../../components/pin/NewPinForm';
import { PinPrompt } from '../../components/pin/PinPrompt';
import { Screen } from '../../components/Screen';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useToast } from '../../hooks/useToast';
import type { ScreenProps } from '../../routes/types';
import { changePin } from '../../store/auth/pinThunks';

export function ChangePinScreen({ navigation }: ScreenProps<'ChangePin'>): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [isVerified, setIsVerified] = useState(false);

  async function savePin(pin: string): Promise<void> {
    await dispatch(changePin(pin));
    showToast('success', t('security.pinChanged'));
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  return (
    <Screen header={<BackHeader title={t('security.changePin')} />}>
      {isVerified ? (
        <NewPinForm title={t('pin.chooseNew')} onSubmit={savePin} />
      ) : (
        <PinPrompt reason={t('pin.reason.changePin')} onPassed={() => setIsVerified(true)} />
      )}
    </Screen>
  );
}
