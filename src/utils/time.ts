import dayjs from 'dayjs';
import relativeTime from 'dayjs/plugin/relativeTime';
import { t } from '@/i18n';

dayjs.extend(relativeTime);

export function roughTimeAgo(then: number, now: number): string {
  return now - then < 60000 ? t.common.justNow : dayjs(then).from(now);
}

/** To the second within the first minute, as the age of a reading needs. */
export function timeAgo(then: number, now: number): string {
  const seconds = Math.floor((now - then) / 1000);
  return seconds >= 2 && seconds < 60 ? t.common.secondsAgo(seconds) : roughTimeAgo(then, now);
}

/** "2 days", for text that is read later, where "ago" would mislead. */
export function roughSpan(from: number, to: number): string {
  return dayjs(from).from(to, true);
}

export function timestamp(at: number): string {
  return dayjs(at).format('D MMM YYYY, HH:mm:ss');
}

export function timeOfDay(at: number): string {
  return dayjs(at).format('HH:mm:ss');
}

/** With its offset, for a page that may be read in another time zone. */
export function zonedTime(at: number): string {
  return dayjs(at).format('D MMMM YYYY, HH:mm [(UTC]Z[)]');
}

/** In a form that sorts, and that spreadsheets read as a time. */
export function sortableTime(at: number): string {
  return dayjs(at).format('YYYY-MM-DD HH:mm:ss');
}

export function sortableDate(at: number): string {
  return dayjs(at).format('YYYY-MM-DD');
}
