import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardArt } from '../../components/card/CardArt';
import { CardBackground } from '../../components/card/CardBackground';
import { Touchable } from '../../components/Touchable';
import type { WalletCard } from '../../core/api/types';
import { useAppContext } from '../../hooks/useAppContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import { describeCard, getCardBadge } from '../../i18n/cardText';
import { selectNextPaymentCardId, selectPayingCard } from '../../store/payment/selectors';

function CardPage({ card, className }: { card: WalletCard; className: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const badge = getCardBadge(t, card, useAppSelector(selectNextPaymentCardId));
  return (
    <View className={className}>
      <Touchable
        aria-label={describeCard(t, card, badge)}
        accessibilityHint={t('dashboard.openCardHint')}
        onPress={() => navigation.navigate('CardDetail', { walletCardId: card.id })}
      >
        <CardArt card={card} badge={badge} />
      </Touchable>
    </View>
  );
}

/** The native pager clips its pages, so the edge of the adjacent card is drawn behind it. */
function AdjacentCardEdge({ card, isNext }: { card: WalletCard; isNext: boolean }): ReactNode {
  return (
    <View
      aria-hidden
      className={clsx(
        'absolute inset-y-0 w-7 overflow-hidden',
        isNext ? 'right-0 items-start' : 'left-0 items-end',
      )}
    >
      <View className="aspect-card h-full overflow-hidden rounded-panel">
        <CardBackground card={card} />
      </View>
    </View>
  );
}

/** Leaves room for the edge of the next card or, on the last page, of the previous one. */
function getPagePaddingClass(pageIndex: number, pageCount: number): string {
  if (pageCount === 1) {
    return 'pl-4 pr-4';
  }
  return pageIndex < pageCount - 1 ? 'pl-4 pr-10' : 'pl-10 pr-4';
}

interface CardCarouselProps {
  cards: readonly WalletCard[];
}

function CardPager({
  cards,
  initialPageIndex,
}: CardCarouselProps & { initialPageIndex: number }): ReactNode {
  const { t } = useTranslation();
  const { views } = useAppContext();
  const [pageIndex, setPageIndex] = useState(initialPageIndex);
  const nextCard = cards[pageIndex + 1];
  const adjacentCard = nextCard ?? cards[pageIndex - 1];

  return (
    <View className="-mx-4 gap-3">
      <View>
        {/* The pager has no intrinsic height, so this spacer provides that of a card. */}
        <View className={getPagePaddingClass(0, cards.length)}>
          <View className="aspect-card w-full" />
        </View>
        {adjacentCard && (
          <AdjacentCardEdge card={adjacentCard} isNext={adjacentCard === nextCard} />
        )}
        <View className="absolute inset-0">
          <views.Pager pageIndex={pageIndex} onPageChange={setPageIndex}>
            {cards.map((card, index) => (
              <CardPage
                key={card.id}
                card={card}
                className={getPagePaddingClass(index, cards.length)}
              />
            ))}
          </views.Pager>
        </View>
      </View>
      {cards.length > 1 && (
        <View
          accessible
          role="img"
          aria-label={t('dashboard.page', { pageNumber: pageIndex + 1, pageCount: cards.length })}
          className="flex-row justify-center gap-1.5"
        >
          {cards.map((card, index) => (
            <View
              key={card.id}
              className={clsx(
                'h-1.5 rounded-full bg-foreground',
                index === pageIndex ? 'w-[18px] opacity-100' : 'w-1.5 opacity-30',
              )}
            />
          ))}
        </View>
      )}
    </View>
  );
}

/** Opens on the card that pays, and returns to it when that card or the list changes. */
export function CardCarousel({ cards }: CardCarouselProps): ReactNode {
  const payingCardId = useAppSelector(selectPayingCard)?.id;
  const payingCardIndex = cards.findIndex((card) => card.id === payingCardId);
  return (
    <CardPager
      key={`${payingCardId}/${cards.length}`}
      cards={cards}
      initialPageIndex={Math.max(0, payingCardIndex)}
    />
  );
}
