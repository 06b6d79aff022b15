import moment, { type MomentInput } from 'moment';

/** UTC with milliseconds: the stored form of an instant, which sorts as text. */
export function toInstant(time: MomentInput): string {
  return moment(time).toISOString();
}

/** `YYYY-MM-DD` in the phone's time zone. */
export function toLocalDate(time: MomentInput): string {
  return moment(time).format('YYYY-MM-DD');
}

export function addDays(date: string, dayCount: number): string {
  return toLocalDate(moment(date).add(dayCount, 'days'));
}

/** The instants that bound `dayCount` local days from `date`; the end is exclusive. */
export function getDayRange(date: string, dayCount = 1): [string, string] {
  return [toInstant(date), toInstant(addDays(date, dayCount))];
}
