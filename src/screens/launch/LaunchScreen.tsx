import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Logo } from '../../components/Logo';

/** Matches the native launch screen, so that the transition is invisible. */
export function LaunchScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('launch.opening')}
      className="flex-1 items-center justify-center bg-background"
    >
      <Logo size={96} />
    </View>
  );
}
