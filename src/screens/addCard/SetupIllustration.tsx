import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ContactlessMark } from '../../components/card/ContactlessMark';
import { ScaledCardArt } from '../../components/card/ScaledCardArt';
import { Icon } from '../../components/Icon';
import { Logo } from '../../components/Logo';
import { ScaleIn } from '../../components/ScaleIn';
import { useAppSelector } from '../../hooks/useAppStore';
import { useLayout } from '../../hooks/useLayout';
import { selectPayingCard } from '../../store/payment/selectors';

function PayingCard(): ReactNode {
  const card = useAppSelector(selectPayingCard);
  return (
    <View className="items-center gap-5">
      {card && <ScaledCardArt card={card} width={116} />}
      <View className="h-12 w-12 items-center justify-center rounded-full bg-accent">
        <ContactlessMark size={24} color="on-accent" />
      </View>
    </View>
  );
}

function NoticePlaceholder(): ReactNode {
  return (
    <View className="w-60 flex-row items-center gap-3 rounded-panel bg-surface-muted p-3.5">
      <Logo size={36} />
      <View className="flex-1 gap-2">
        <View className="h-2.5 w-4/5 rounded-full bg-foreground" />
        <View className="h-2 w-3/5 rounded-full bg-foreground-muted opacity-50" />
      </View>
      <Icon name="check-circle" color="success" />
    </View>
  );
}

/** A phone that shows what the step turns on. */
export function SetupIllustration({ step }: { step: 'defaultWallet' | 'notices' }): ReactNode {
  const { isCompact } = useLayout();
  return (
    <View
      aria-hidden
      className={clsx('w-60 items-center justify-center', isCompact ? 'h-56' : 'h-[272px]')}
    >
      <View className="absolute h-full w-36 items-center rounded-[28px] border-4 border-foreground bg-surface">
        <View className="mt-2.5 h-2 w-10 rounded-full bg-foreground" />
      </View>
      <ScaleIn key={step}>{step === 'notices' ? <NoticePlaceholder /> : <PayingCard />}</ScaleIn>
    </View>
  );
}
