import moment, { type MomentInput } from 'moment';
import { TEXT } from '../constant/text';

/** "8:30 AM" */
export function formatTime(instant: MomentInput): string {
  return moment(instant).format('h:mm A');
}

/** "Oct 20" */
export function formatShortDate(date: MomentInput): string {
  return moment(date).format('MMM D');
}

/** "Tue, Oct 20" */
export function formatWeekdayDate(date: MomentInput): string {
  return moment(date).format('ddd, MMM D');
}

/** "Oct 20, 2026" */
export function formatLongDate(date: MomentInput): string {
  return moment(date).format('MMM D, YYYY');
}

/** "Today", "Yesterday", "Tomorrow", "Oct 20", or with the year when it is not the current one. */
export function formatRelativeDate(
  date: MomentInput,
  currentTimeMs: number,
): string {
  const day = moment(date).startOf('day');
  const dayOffset = day.diff(moment(currentTimeMs).startOf('day'), 'days');
  const name = [TEXT.common.yesterday, TEXT.common.today, TEXT.common.tomorrow][
    dayOffset + 1
  ];
  return (
    name ??
    (day.isSame(currentTimeMs, 'year')
      ? formatShortDate(day)
      : formatLongDate(day))
  );
}

/** "45 min", "1 h 14 min", "2 h" */
export function formatDuration(seconds: number): string {
  const totalMinutes = Math.round(seconds / 60);
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** "08:42", "1:08:42" */
export function formatTimer(seconds: number): string {
  const wholeSeconds = Math.max(0, Math.floor(seconds));
  const hours = Math.floor(wholeSeconds / 3600);
  const minutesAndSeconds = moment.utc(wholeSeconds * 1000).format('mm:ss');
  return hours === 0 ? minutesAndSeconds : `${hours}:${minutesAndSeconds}`;
}
