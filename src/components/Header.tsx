import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Logo } from './Logo';
import { Text } from './Text';

export function TabHeader({ title, action }: { title: string; action?: ReactNode }): ReactNode {
  return (
    <View className="min-h-16 flex-row items-center gap-3 px-4">
      <Text role="heading" variant="title" className="flex-1">
        {title}
      </Text>
      {action}
    </View>
  );
}

export function BackHeader({ title }: { title: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="min-h-14 flex-row items-center pl-1 pr-4">
      <IconButton icon="arrow-left" label={t('common.back')} onPress={() => navigation.goBack()} />
      <Text role="heading" variant="heading" className="flex-1">
        {title}
      </Text>
    </View>
  );
}

export function CloseHeader({ onClose }: { onClose: () => unknown }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row px-1 pt-1">
      <IconButton icon="close" label={t('common.close')} onPress={onClose} />
    </View>
  );
}

export function BrandHeader(): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="min-h-14 flex-row items-center gap-2.5 px-4">
      <Logo size={28} />
      <Text variant="heading">{t('common.appName')}</Text>
    </View>
  );
}
