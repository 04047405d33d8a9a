import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackHeader } from '../../components/Header';
import { Panel } from '../../components/Panel';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../routes/types';

export function TermsScreen({ route }: ScreenProps<'Terms'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<BackHeader title={t('addCard.terms.title')} />}>
      <Panel>
        <Text selectable className="py-4">
          {route.params.text.trim()}
        </Text>
      </Panel>
    </Screen>
  );
}
