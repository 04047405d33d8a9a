import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { TabHeader } from '../../components/Header';
import { Panel } from '../../components/Panel';
import { PaymentRow } from '../../components/payment/PaymentRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { StatusIcon, StatusMessage } from '../../components/StatusMessage';
import { Text } from '../../components/Text';
import type { HistoryEntry } from '../../core/payment/types';
import { usePlatform } from '../../hooks/useAppContext';
import { useAppSelector } from '../../hooks/useAppStore';
import { useWalletRefresh } from '../../hooks/useWalletRefresh';
import { formatDay, formatTime } from '../../i18n/dateText';
import { selectIsOnline } from '../../store/device/selectors';
import { selectHistory } from '../../store/payment/selectors';

function groupByDay(
  t: TFunction,
  entries: readonly HistoryEntry[],
  nowMs: number,
): [day: string, entries: HistoryEntry[]][] {
  const entriesByDay = new Map<string, HistoryEntry[]>();
  for (const entry of entries) {
    const day = formatDay(t, entry.timeMs, nowMs);
    entriesByDay.set(day, [...(entriesByDay.get(day) ?? []), entry]);
  }
  return [...entriesByDay];
}

export function HistoryScreen(): ReactNode {
  const { t } = useTranslation();
  const { clock } = usePlatform();
  const entries = useAppSelector(selectHistory);
  const isOnline = useAppSelector(selectIsOnline);
  const refreshWallet = useWalletRefresh();

  return (
    <Screen header={<TabHeader title={t('history.title')} />} onRefresh={refreshWallet}>
      {!isOnline && <Banner icon="cloud-off-outline" message={t('history.offline')} />}
      {groupByDay(t, entries, clock.getTimeMs()).map(([day, dayEntries]) => (
        <Section key={day} title={day}>
          <Panel>
            {dayEntries.map((entry) => (
              <PaymentRow key={entry.id} entry={entry} timeLabel={formatTime(entry.timeMs)} />
            ))}
          </Panel>
        </Section>
      ))}
      {entries.length === 0 ? (
        <StatusMessage
          illustration={<StatusIcon icon="receipt-text-outline" />}
          title={t('history.empty.title')}
          body={t('history.empty.body')}
        />
      ) : (
        <Text variant="caption" color="foreground-muted" className="px-4 text-center">
          {t('history.footnote')}
        </Text>
      )}
    </Screen>
  );
}
