import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { CardOption } from '../../components/card/CardOption';
import { BackHeader } from '../../components/Header';
import { Panel } from '../../components/Panel';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { StatusIcon, StatusMessage } from '../../components/StatusMessage';
import { SupportButton } from '../../components/SupportButton';
import { Text } from '../../components/Text';
import type { EligibleCard, Terms } from '../../core/api/types';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { TermsCheckbox } from './TermsCheckbox';

const CARD_KINDS = ['personal', 'business'] as const;

interface CardSelectionProps {
  cards: readonly EligibleCard[];
  terms: Terms;
  onSubmit: (card: EligibleCard, termsVersion: string) => void;
}

export function CardSelection({ cards, terms, onSubmit }: CardSelectionProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [selectedCard, setSelectedCard] = useState(cards.find((card) => !card.isInWallet));
  const [areTermsAccepted, setAreTermsAccepted] = useState(false);
  const header = <BackHeader title={t('addCard.title')} />;

  if (cards.length === 0) {
    return (
      <Screen header={header} footer={<SupportButton />}>
        <StatusMessage
          illustration={<StatusIcon icon="credit-card-off-outline" />}
          title={t('addCard.noneEligible.title')}
          body={t('addCard.noneEligible.body')}
        />
      </Screen>
    );
  }

  const groups = CARD_KINDS.map((kind) => ({
    kind,
    cards: cards.filter((card) => card.kind === kind),
  })).filter((group) => group.cards.length > 0);
  const footer = selectedCard ? (
    <>
      <TermsCheckbox terms={terms} isChecked={areTermsAccepted} onChange={setAreTermsAccepted} />
      <Button
        label={t('addCard.title')}
        isDisabled={!areTermsAccepted}
        onPress={() => onSubmit(selectedCard, terms.version)}
      />
    </>
  ) : (
    <Button label={t('addCard.backToWallet')} onPress={() => navigation.goBack()} />
  );

  return (
    <Screen header={header} footer={footer}>
      <Text color="foreground-muted">
        {t(selectedCard ? 'addCard.choose' : 'addCard.allAdded')}
      </Text>
      {groups.map((group) => (
        <Section key={group.kind} title={t(`card.kind.${group.kind}`)}>
          <Panel>
            {group.cards.map((card) => (
              <CardOption
                key={card.id}
                card={card}
                isSelected={card.id === selectedCard?.id}
                disabledBadge={
                  card.isInWallet ? { label: t('addCard.inWallet'), tone: 'success' } : undefined
                }
                onSelect={() => setSelectedCard(card)}
              />
            ))}
          </Panel>
        </Section>
      ))}
    </Screen>
  );
}
