import type {TFunction} from 'i18next';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;
const DAYS_PER_UNIT = [
  ['year', 365],
  ['month', 30],
  ['week', 7],
] as const;

export type Formatters = ReturnType<typeof createFormatters>;

function getCalendarDayCount(earlierMs: number, laterMs: number): number {
  const getMidnightMs = (epochMs: number) => new Date(epochMs).setHours(0, 0, 0, 0);
  return Math.round((getMidnightMs(laterMs) - getMidnightMs(earlierMs)) / DAY_MS);
}

export function createFormatters(language: string, t: TFunction) {
  const numberFormat = new Intl.NumberFormat(language, {maximumFractionDigits: 2});
  const percentFormat = new Intl.NumberFormat(language, {style: 'percent'});

  /** The wording is in the locale files, because Hermes lacks Intl.RelativeTimeFormat. */
  function formatRelativeDate(epochMs: number, nowMs: number): string {
    const elapsedMs = nowMs - epochMs;
    if (elapsedMs < MINUTE_MS) {
      return t('time.justNow');
    }
    if (elapsedMs < HOUR_MS) {
      return t('time.ago.minute', {count: Math.floor(elapsedMs / MINUTE_MS)});
    }
    if (elapsedMs < DAY_MS) {
      return t('time.ago.hour', {count: Math.floor(elapsedMs / HOUR_MS)});
    }
    const dayCount = getCalendarDayCount(epochMs, nowMs);
    const [unit, unitDayCount] = DAYS_PER_UNIT.find(([, days]) => dayCount >= days) ?? ['day', 1];
    return t(`time.ago.${unit}`, {count: Math.floor(dayCount / unitDayCount)});
  }

  /** Seconds matter only below ten minutes, where whole minutes would be over 5 % off. */
  function formatDuration(durationMs: number): string {
    const totalSeconds = Math.round(durationMs / 1000);
    if (totalSeconds < 60) {
      return t('time.seconds', {seconds: totalSeconds});
    }
    if (totalSeconds < 600 && totalSeconds % 60 !== 0) {
      const minutes = Math.floor(totalSeconds / 60);
      return t('time.minutesSeconds', {minutes, seconds: totalSeconds % 60});
    }
    const totalMinutes = Math.round(totalSeconds / 60);
    const hours = Math.floor(totalMinutes / 60);
    const minutes = totalMinutes % 60;
    if (hours === 0) {
      return t('time.minutes', {minutes});
    }
    return minutes === 0 ? t('time.hours', {hours}) : t('time.hoursMinutes', {hours, minutes});
  }

  return {
    formatNumber: (value: number) => numberFormat.format(value),
    /** `percentage` is 0 to 100. */
    formatPercentage: (percentage: number) => percentFormat.format(percentage / 100),
    formatRelativeDate,
    formatDuration,
  };
}
