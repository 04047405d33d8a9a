import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Terms } from '../../core/api/types';
import { useAppNavigation } from '../../hooks/useAppNavigation';

interface TermsCheckboxProps {
  terms: Terms;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

export function TermsCheckbox({ terms, isChecked, onChange }: TermsCheckboxProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <View className="-my-1 flex-row flex-wrap items-center">
      <Touchable
        role="checkbox"
        aria-label={t('addCard.terms.checkboxLabel')}
        aria-checked={isChecked}
        onPress={() => onChange(!isChecked)}
        className="min-h-12 flex-row items-center gap-3 pr-1"
      >
        <Icon name={isChecked ? 'checkbox-marked' : 'checkbox-blank-outline'} />
        <Text variant="small">{t('addCard.terms.accept')}</Text>
      </Touchable>
      <Touchable
        role="link"
        onPress={() => navigation.navigate('Terms', { text: terms.text })}
        className="min-h-12 justify-center"
      >
        <Text variant="smallBold" className="underline">
          {t('addCard.terms.link')}
        </Text>
      </Touchable>
    </View>
  );
}
