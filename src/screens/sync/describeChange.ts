import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Car from 'lucide-react-native/icons/car';
import DollarSign from 'lucide-react-native/icons/dollar-sign';
import FileText from 'lucide-react-native/icons/file-text';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Timer from 'lucide-react-native/icons/timer';
import User from 'lucide-react-native/icons/user';
import moment from 'moment';
import type { IconSource } from '../../components';
import { TEXT } from '../../constant/text';
import type { ListedChange } from '../../database/syncOverviewRepository';
import { formatDistance, METERS_PER_MILE } from '../../domain/distance';
import type { Entity, Units } from '../../domain/records';
import { listChangedFields, readField } from '../../domain/syncRules';
import {
  formatDuration,
  formatLongDate,
  formatRelativeDate,
  formatTime,
} from '../../utils/format';

const ICONS: Partial<Record<Entity, IconSource>> = {
  patient: User,
  appointment: CalendarDays,
  visit: Timer,
  document: Paperclip,
  trip: Car,
  mileageRate: DollarSign,
};

const BILLING_FIELDS = ['payer', 'cptCodes', 'icdCodes'];

const OPTION_LABELS: Partial<Record<string, Partial<Record<string, string>>>> =
  {
    type: TEXT.common.visitTypes,
    status: { ...TEXT.common.appointmentStatuses, ...TEXT.common.noteStatuses },
    phase: TEXT.visit.phases,
    category: TEXT.mileage.categories,
  };

export function getChangeIcon({ entity }: ListedChange): IconSource {
  return ICONS[entity] ?? FileText;
}

/** "Note", "Trip, 4.6 mi" */
export function formatRecordName(change: ListedChange, units: Units): string {
  const name = TEXT.sync.entities[change.entity] ?? '';
  const miles = readField(change.payload, 'miles');
  return miles === undefined
    ? name
    : `${name}, ${formatFieldValue('miles', miles, units)}`;
}

/** "9:05 AM" today, and "Oct 19, 9:05 AM" on another day. */
export function formatMoment(time: string | number, currentTimeMs: number) {
  return moment(time).isSame(currentTimeMs, 'day')
    ? formatTime(time)
    : `${formatRelativeDate(time, currentTimeMs)}, ${formatTime(time)}`;
}

/** The fields that a person edits and that differ, in the order of their labels. */
export function listDifferences(
  { payload, otherState }: ListedChange,
  isBillingEnabled: boolean,
) {
  const fields = listChangedFields(otherState ?? {}, payload);
  return Object.keys(TEXT.sync.fieldLabels).filter(
    field =>
      fields.includes(field) &&
      (isBillingEnabled || !BILLING_FIELDS.includes(field)) &&
      (otherState || readField(payload, field)),
  );
}

export function formatFieldValue(field: string, value: unknown, units: Units) {
  const text = TEXT.sync.replaced;
  if (
    field === 'deletedAt' ||
    field === 'orgId' ||
    typeof value === 'boolean'
  ) {
    return value ? text.yes : text.no;
  }
  const valueText = [value ?? ''].flat().join(', ');
  if (valueText === '') {
    return text.emptyValue;
  }
  switch (field) {
    case 'miles':
      return formatDistance(Number(value) * METERS_PER_MILE, units);
    case 'durationMin':
      return formatDuration(Number(value) * 60);
    case 'travelSec':
    case 'onSiteSec':
    case 'docSec':
      return formatDuration(Number(value));
    case 'dob':
    case 'date':
    case 'effectiveDate':
      return formatLongDate(valueText);
    case 'start':
    case 'arrivedAt':
    case 'departedAt':
      return `${formatLongDate(valueText)}, ${formatTime(valueText)}`;
    default:
      return OPTION_LABELS[field]?.[valueText] ?? valueText;
  }
}
