import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmSheet } from '../../components/ConfirmSheet';
import type { WalletCard } from '../../core/api/types';
import { useAppDispatch } from '../../hooks/useAppStore';
import { useToast } from '../../hooks/useToast';
import { formatMaskedCard } from '../../i18n/cardText';
import { summarizeFailure } from '../../i18n/failureText';
import {
  removeCard,
  resumeCard,
  setDefaultCard,
  suspendCard,
} from '../../store/account/cardThunks';
import { RoundButton } from './RoundButton';

const DOUBLE_PRESS_INTERVAL_MS = 500;

export function CardActions({ card }: { card: WalletCard }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  async function handleSuspend(): Promise<void> {
    await dispatch(suspendCard(card.id));
    // The same button is now Resume. It stays pending, so that a double press does not reach it.
    await new Promise<void>((resolve) => setTimeout(resolve, DOUBLE_PRESS_INTERVAL_MS));
  }

  async function handleResume(): Promise<void> {
    const result = await dispatch(resumeCard(card.id));
    if (result !== 'resumed') {
      showToast('error', summarizeFailure(t, result));
    }
  }

  async function handleRemove(): Promise<void> {
    await dispatch(removeCard(card.id));
    showToast('success', t('cardDetail.removal.done'));
  }

  return (
    <View className="flex-row py-2">
      <RoundButton
        icon={card.isDefault ? 'star' : 'star-outline'}
        label={t(card.isDefault ? 'cardDetail.isDefault' : 'cardDetail.setDefault')}
        isDisabled={card.isDefault || card.status !== 'active'}
        onPress={() => dispatch(setDefaultCard(card.id))}
      />
      {card.status === 'suspended' ? (
        <RoundButton
          icon="play"
          label={t('cardDetail.resume')}
          isDisabled={card.issuerStatus !== 'active'}
          onPress={handleResume}
        />
      ) : (
        <RoundButton
          icon="pause"
          label={t('cardDetail.suspend')}
          isDisabled={card.status !== 'active'}
          onPress={handleSuspend}
        />
      )}
      <RoundButton
        icon="trash-can-outline"
        tone="danger"
        label={t('cardDetail.remove')}
        onPress={() => setIsSheetVisible(true)}
      />
      <ConfirmSheet
        isVisible={isSheetVisible}
        icon="trash-can-outline"
        title={t('cardDetail.removal.title', { card: formatMaskedCard(t, card) })}
        body={t('cardDetail.removal.body')}
        confirmLabel={t('cardDetail.removal.confirm')}
        cancelLabel={t('cardDetail.removal.cancel')}
        onConfirm={handleRemove}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}
