import type { TFunction } from 'i18next';

function getRelativeDayName(t: TFunction, timeMs: number, nowMs: number): string | null {
  const day = new Date(timeMs).toDateString();
  const today = new Date(nowMs);
  const yesterday = new Date(today.getFullYear(), today.getMonth(), today.getDate() - 1);
  if (day === today.toDateString()) {
    return t('time.today');
  }
  return day === yesterday.toDateString() ? t('time.yesterday') : null;
}

export function formatTime(timeMs: number): string {
  return new Intl.DateTimeFormat(undefined, { timeStyle: 'short' }).format(timeMs);
}

/** For example "Today" or "Monday 4 January". */
export function formatDay(t: TFunction, timeMs: number, nowMs: number): string {
  return (
    getRelativeDayName(t, timeMs, nowMs) ??
    new Intl.DateTimeFormat(undefined, { weekday: 'long', day: 'numeric', month: 'long' }).format(
      timeMs,
    )
  );
}

/** For example "Today, 09:41" or "4 Jan, 10:18". */
export function formatDateTime(t: TFunction, timeMs: number, nowMs: number): string {
  const day =
    getRelativeDayName(t, timeMs, nowMs) ??
    new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'short' }).format(timeMs);
  return t('time.dayAndTime', { day, time: formatTime(timeMs) });
}
