import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BackHeader } from '../../components/Header';
import { Panel } from '../../components/Panel';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../routes/types';

const PARAGRAPH_SEPARATOR = /\n\s*\n/;
/** A short numbered first line, such as "2. Paying". */
const HEADING_PATTERN = /^\d+\. .{1,50}\r?\n/;

function Paragraph({ text }: { text: string }): ReactNode {
  const heading = HEADING_PATTERN.exec(text)?.[0] ?? '';
  return (
    <View className="gap-1 py-4">
      {heading !== '' && (
        <Text role="heading" variant="bodyBold">
          {heading.trim()}
        </Text>
      )}
      <Text selectable variant="small">
        {text.slice(heading.length).trim()}
      </Text>
    </View>
  );
}

export function TermsScreen({ route }: ScreenProps<'Terms'>): ReactNode {
  const { t } = useTranslation();
  const paragraphs = route.params.text.trim().split(PARAGRAPH_SEPARATOR);
  return (
    <Screen header={<BackHeader title={t('addCard.terms.title')} />}>
      <Panel>
        {paragraphs.map((text, index) => (
          <Paragraph key={index} text={text} />
        ))}
      </Panel>
    </Screen>
  );
}
