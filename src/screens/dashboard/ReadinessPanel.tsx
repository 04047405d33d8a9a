import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { Panel } from '../../components/Panel';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../hooks/useAppStore';
import { useLayout } from '../../hooks/useLayout';
import { formatCardName } from '../../i18n/cardText';
import { joinPhrases } from '../../i18n/lineBreaks';
import { selectKeyCount, selectPayingCard, type TapReadiness } from '../../store/payment/selectors';
import { selectPaymentMode } from '../../store/preferences/selectors';
import { READINESS_APPEARANCE } from './readiness';
import { useReadinessFix } from './useReadinessFix';

/** Says whether the next tap will work and with which card, or names the one thing to fix. */
export function ReadinessPanel({ readiness }: { readiness: TapReadiness }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const card = useAppSelector(selectPayingCard);
  const keyCount = useAppSelector((state) => (card ? selectKeyCount(state, card.id) : 0));
  const paymentMode = useAppSelector(selectPaymentMode);
  const fix = useReadinessFix(readiness);
  const { isCompact } = useLayout();
  const { icon, tone, isBlocking } = READINESS_APPEARANCE[readiness];
  const mode = t(`security.mode.${paymentMode}.title`);
  const nfcStatus = t(
    readiness === 'nfcOff' ? 'deviceCheck.nfcOff.failed' : 'deviceCheck.nfcOff.passed',
  );
  const phrases = card ? [formatCardName(t, card), nfcStatus] : [nfcStatus];
  // On a narrow screen, the title of a problem needs the whole row.
  const hasModeBadge = !isCompact || readiness === 'ready';

  return (
    <Panel>
      <Row
        leading={<IconTile icon={icon} tone={tone} />}
        title={t(`dashboard.readiness.${readiness}.title`, { count: keyCount })}
        subtitle={isCompact && hasModeBadge ? phrases.join('\n') : joinPhrases(phrases)}
        detail={
          hasModeBadge && (
            <Touchable
              aria-label={t('dashboard.paymentMode', { mode })}
              onPress={() => navigation.navigate('Security')}
              hitSlop={4}
              className="min-h-10 justify-center"
            >
              <Badge label={mode} />
            </Touchable>
          )
        }
      />
      {readiness !== 'ready' && (
        <View className="gap-3 pb-4 pt-3">
          <Text variant="small" color="foreground-muted">
            {t(`dashboard.readiness.${readiness}.body`)}
          </Text>
          {fix && <Button variant={isBlocking ? 'primary' : 'secondary'} {...fix} />}
        </View>
      )}
    </Panel>
  );
}
