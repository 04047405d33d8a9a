import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FailureScreen } from '../../components/FailureScreen';
import { BackHeader } from '../../components/Header';
import { ScreenFrame } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useAppContext } from '../../hooks/useAppContext';
import { useAppSelector } from '../../hooks/useAppStore';
import type { ScreenProps } from '../../routes/types';
import { selectIsOnline } from '../../store/device/selectors';

export function FaqScreen({ route }: ScreenProps<'Faq'>): ReactNode {
  const { t } = useTranslation();
  const { views } = useAppContext();
  const isOnline = useAppSelector(selectIsOnline);
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  if (status === 'failed' || (status === 'loading' && !isOnline)) {
    return (
      <FailureScreen
        title={t('faq.title')}
        error={isOnline ? 'unavailable' : 'offline'}
        offlineBody={t('faq.offline')}
        onRetry={() => setStatus('loading')}
      />
    );
  }

  return (
    <ScreenFrame>
      <BackHeader title={t('faq.title')} />
      <View className="flex-1">
        <views.WebPage
          url={route.params.url}
          title={t('faq.title')}
          onLoad={() => setStatus('loaded')}
          onError={() => setStatus('failed')}
        />
        {status === 'loading' && (
          <View className="absolute inset-0 bg-background px-4 pt-1">
            <Skeleton shape="paragraphs" />
          </View>
        )}
      </View>
    </ScreenFrame>
  );
}
