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

export function hourAndMinute(at: number): string {
  return dayjs(at).format('HH:mm');
}

/** "12 Dec", with the year where it lies far back. */
export function dayOf(day: number | string, now: number): string {
  return dayjs(day).format(dayjs(now).diff(day, 'month') < 6 ? 'D MMM' : 'D MMM YYYY');
}

/** "6 s" or "2 h 5 min": its largest unit and the next. */
export function lengthOfTime(ms: number): string {
  const { days, hours, minutes, seconds } = t.events.units;
  const total = Math.max(1, Math.round(ms / 1000));
  const amounts = [total / 86400, (total / 3600) % 24, (total / 60) % 60, total % 60].map(
    Math.floor
  );
  const pieces = [days, hours, minutes, seconds].map(
    (unit, at) => amounts[at] && `${amounts[at]}\u00a0${unit}`
  );
  const first = pieces.findIndex(Boolean);
  return pieces
    .slice(first, first + 2)
    .filter(Boolean)
    .join(' ');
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
