import dayjs from 'dayjs';
import type { TFunction } from 'i18next';

export function formatDuration(durationMs: number): string {
  const seconds = Math.round(durationMs / 1000);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export const formatDate = (t: TFunction, date: number | string) => dayjs(date).format(t('common.dateFormat'));

/** How long ago within the day, and the date beyond it or when a clock is plainly wrong. */
export function formatWhen(t: TFunction, at: number): string {
  const minutes = dayjs().diff(at, 'minute');
  if (minutes < -5 || minutes >= 24 * 60) return formatDate(t, at);
  if (minutes < 1) return t('common.justNow');
  if (minutes < 60) return t('common.minutesAgo', { count: minutes });
  return t('common.hoursAgo', { count: Math.floor(minutes / 60) });
}

export const formatNumber = (t: TFunction, number: number, decimals: number) =>
  number.toFixed(decimals).replace('.', t('common.decimalPoint'));

export const formatBytes = (t: TFunction, bytes: number) =>
  t('common.megabytes', { amount: formatNumber(t, Math.ceil(bytes / 100_000) / 10, 1) });

export const formatAmount = (t: TFunction, { takes, bytes }: { takes: number; bytes: number }) =>
  t('common.recordings', { count: takes, size: formatBytes(t, bytes) });
