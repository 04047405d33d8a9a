import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { WalletCard } from '../../core/api/types';
import { getCardDesign, type CardProduct } from '../../styles/cardDesigns';
import { Text } from '../Text';
import { CardBackground } from './CardBackground';
import { ContactlessMark } from './ContactlessMark';
import { NetworkMark } from './NetworkMark';

// The card has a fixed aspect ratio, so its text cannot scale freely.
const MAX_FONT_SCALE = 1.2;

interface CardArtProps {
  /** An illustration may omit `last4` and `network`. */
  card: CardProduct & Partial<Pick<WalletCard, 'last4' | 'network'>>;
  badge?: string;
}

export function CardArt({ card, badge }: CardArtProps): ReactNode {
  const { t } = useTranslation();
  const color = getCardDesign(card).textColor;
  const isDark = color === 'on-dark';

  return (
    <View className="aspect-card w-full overflow-hidden rounded-panel">
      <CardBackground card={card} />
      <View className="absolute inset-0 justify-center px-5">
        <ContactlessMark size={28} color={color} />
      </View>
      <View className="absolute inset-0 justify-between px-5 py-4">
        <View className="flex-row items-start gap-2">
          <Text
            variant="bodyBold"
            color={color}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            className="flex-1"
          >
            {t(`card.product.${card.kind}.${card.funding}`)}
          </Text>
          {badge !== undefined && (
            <View
              className={clsx('rounded-full px-2.5 py-1', isDark ? 'bg-on-dark' : 'bg-on-accent')}
            >
              <Text
                variant="captionBold"
                color={isDark ? 'on-accent' : 'on-dark'}
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {badge}
              </Text>
            </View>
          )}
        </View>
        <View className="h-8 flex-row items-center justify-between">
          <Text
            variant="heading"
            color={color}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            className="tracking-[0.4px]"
          >
            {t('card.maskedNumber', { last4: card.last4 ?? '' })}
          </Text>
          {card.network && <NetworkMark network={card.network} color={color} />}
        </View>
      </View>
    </View>
  );
}
