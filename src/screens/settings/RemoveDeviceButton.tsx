import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useAppDispatch } from '../../hooks/useAppStore';
import { summarizeFailure } from '../../i18n/failureText';
import { removeThisDevice } from '../../store/auth/sessionThunks';

export function RemoveDeviceButton(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();

  function openSheet(): void {
    setErrorMessage(undefined);
    setIsSheetVisible(true);
  }

  async function handleRemove(): Promise<void> {
    const result = await dispatch(removeThisDevice());
    if (result !== 'removed') {
      setErrorMessage(summarizeFailure(t, result));
    }
  }

  return (
    <View>
      <Button variant="danger" label={t('devices.removal.action')} onPress={openSheet} />
      <ConfirmSheet
        isVisible={isSheetVisible}
        icon="cellphone-remove"
        title={t('devices.removal.title')}
        body={t('devices.removal.body')}
        confirmLabel={t('devices.removal.confirm')}
        cancelLabel={t('devices.removal.cancel')}
        errorMessage={errorMessage}
        onConfirm={handleRemove}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}
