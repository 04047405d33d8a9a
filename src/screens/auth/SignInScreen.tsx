import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { CardStack } from '../../components/card/CardStack';
import { BrandHeader } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { SupportButton } from '../../components/SupportButton';
import { Text } from '../../components/Text';
import type { ApiFailure } from '../../core/api/types';
import { usePlatform } from '../../hooks/useAppContext';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useLayout } from '../../hooks/useLayout';
import { summarizeFailure } from '../../i18n/failureText';
import { selectIsSessionExpired } from '../../store/auth/selectors';
import { signIn } from '../../store/auth/sessionThunks';
import { selectIsOnline } from '../../store/device/selectors';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { os } = usePlatform();
  const { isCompact } = useLayout();
  const isOnline = useAppSelector(selectIsOnline);
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  const [failure, setFailure] = useState<ApiFailure | 'cancelled' | null>(null);

  async function handleSignIn(): Promise<void> {
    setFailure(null);
    const result = await dispatch(signIn());
    if (result !== 'signedIn' && isOnline) {
      setFailure(result);
    }
  }

  function renderBanner(): ReactNode {
    if (!isOnline || failure === 'offline') {
      return <Banner icon="cloud-off-outline" message={t('signIn.offline')} />;
    }
    if (failure === 'cancelled') {
      return <Banner tone="neutral" icon="information-outline" message={t('signIn.cancelled')} />;
    }
    if (failure) {
      return <Banner tone="danger" message={summarizeFailure(t, failure)} />;
    }
    return (
      isSessionExpired && (
        <Banner icon="clock-alert-outline" message={summarizeFailure(t, 'unauthorized')} />
      )
    );
  }

  const banner = renderBanner();
  const needsSupport = failure === 'device_locked' || failure === 'device_limit_reached';
  const compactCardWidth = banner ? 120 : 184;
  return (
    <Screen
      header={<BrandHeader />}
      footer={
        <>
          {banner}
          {needsSupport && <SupportButton variant="secondary" />}
          <Button
            label={t('signIn.action')}
            pendingLabel={t('signIn.waiting')}
            onPress={handleSignIn}
          />
        </>
      }
    >
      <View className="grow-[2] justify-center py-2">
        {!(isCompact && needsSupport) && (
          <CardStack cardWidth={isCompact ? compactCardWidth : 284} />
        )}
      </View>
      <View className="grow gap-2">
        <Text role="heading" variant={isCompact ? 'title' : 'amount'}>
          {t(`signIn.headline.${os}`)}
        </Text>
        <Text color="foreground-muted">{t('signIn.body')}</Text>
      </View>
    </Screen>
  );
}
