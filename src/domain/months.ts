import moment from 'moment';
import { toLocalDate } from './dates';

/** Both dates are included. */
export interface DateRange {
  firstDate: string;
  lastDate: string;
}

/** A month is `YYYY-MM`. */
export function toMonth(date: string): string {
  return date.slice(0, 7);
}

export function getYear(dateOrMonth: string): number {
  return Number(dateOrMonth.slice(0, 4));
}

export function addMonths(month: string, monthCount: number): string {
  return moment(month).add(monthCount, 'months').format('YYYY-MM');
}

export function getMonthRange(month: string): DateRange {
  return {
    firstDate: `${month}-01`,
    lastDate: toLocalDate(moment(month).endOf('month')),
  };
}

export function getYearRange(year: number): DateRange {
  return { firstDate: `${year}-01-01`, lastDate: `${year}-12-31` };
}

/** From January 1 to `currentDate`, or the whole of an earlier year. */
export function getYearToDateRange(
  year: number,
  currentDate: string,
): DateRange {
  const range = getYearRange(year);
  return year === getYear(currentDate)
    ? { ...range, lastDate: currentDate }
    : range;
}
