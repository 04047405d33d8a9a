import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { Panel } from '../../components/Panel';
import { RadioRow } from '../../components/RadioRow';
import { ValueRow } from '../../components/ValueRow';
import type { PaymentMode } from '../../core/payment/types';
import { usePlatform } from '../../hooks/useAppContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useLayout } from '../../hooks/useLayout';
import { formatLimit } from '../../i18n/amountText';
import { selectLimits } from '../../store/account/selectors';
import { selectPaymentMode } from '../../store/preferences/selectors';
import { setPaymentMode } from '../../store/preferences/thunks';

interface ModeOptionProps {
  mode: PaymentMode;
  icon: IconName;
  onSelect: () => unknown;
  children?: ReactNode;
}

function ModeOption({ mode, icon, onSelect, children }: ModeOptionProps): ReactNode {
  const { t } = useTranslation();
  const isSelected = useAppSelector(selectPaymentMode) === mode;
  return (
    <Panel isSelected={isSelected}>
      <RadioRow
        leading={<IconTile icon={icon} tone={isSelected ? 'warning' : 'neutral'} />}
        title={t(`security.mode.${mode}.title`)}
        subtitle={t(`security.mode.${mode}.hint`)}
        isChecked={isSelected}
        onPress={() => (isSelected ? undefined : onSelect())}
      />
      {children}
    </Panel>
  );
}

export function PaymentModeOptions(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { os } = usePlatform();
  const { isCompact } = useLayout();
  const limits = useAppSelector(selectLimits);

  function describeLimits(amountCents: number, totalCents: number): string {
    return t('security.limits', {
      amount: formatLimit(amountCents),
      total: formatLimit(totalCents),
    });
  }

  return (
    <View role="radiogroup" className="gap-3">
      <ModeOption
        mode="quick"
        icon="lightning-bolt"
        onSelect={() => navigation.navigate('Verify', { purpose: 'enableQuickMode' })}
      >
        {limits && os === 'android' && (
          <ValueRow
            isStacked={isCompact}
            label={t('payment.authLevel.screen')}
            value={describeLimits(limits.maxScreenOnAmountCents, limits.maxScreenOnTotalCents)}
          />
        )}
        {limits && (
          <ValueRow
            isStacked={isCompact}
            label={t('payment.authLevel.unlock')}
            value={describeLimits(limits.maxUnlockedAmountCents, limits.maxUnlockedTotalCents)}
          />
        )}
        <ValueRow
          isStacked={isCompact}
          label={t('payment.authLevel.app')}
          value={t('security.largerPayments')}
        />
      </ModeOption>
      <ModeOption
        mode="secure"
        icon="shield-check-outline"
        onSelect={() => dispatch(setPaymentMode('secure'))}
      />
    </View>
  );
}
