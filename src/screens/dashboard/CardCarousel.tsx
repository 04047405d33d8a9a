import { clsx } from 'clsx';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CardArt } from '../../components/card/CardArt';
import { Touchable } from '../../components/Touchable';
import type { WalletCard } from '../../core/api/types';
import { useAppContext } from '../../hooks/useAppContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import { describeCard, listCardBadges } from '../../i18n/cardText';
import { selectNextPaymentCardId, selectPayingCard } from '../../store/payment/selectors';

function CardPage({ card }: { card: WalletCard }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const badges = listCardBadges(t, card, useAppSelector(selectNextPaymentCardId));
  return (
    <View className="px-4">
      <Touchable
        aria-label={describeCard(t, card, badges)}
        accessibilityHint={t('dashboard.openCardHint')}
        onPress={() => navigation.navigate('CardDetail', { walletCardId: card.id })}
      >
        <CardArt card={card} badges={badges} />
      </Touchable>
    </View>
  );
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

  return (
    <View className="-mx-4 gap-3">
      <View>
        {/* The pager has no intrinsic height, so this spacer provides that of a card. */}
        <View className="px-4">
          <View className="aspect-card w-full" />
        </View>
        <View className="absolute inset-0">
          <views.Pager pageIndex={pageIndex} onPageChange={setPageIndex}>
            {cards.map((card) => (
              <CardPage key={card.id} card={card} />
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
