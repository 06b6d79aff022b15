import { TEXT } from '../../constant/text';
import type { ListedChange } from '../../database/syncOverviewRepository';
import { useRenderTime } from '../../hooks/useCurrentTime';
import { useSetting, useUser } from '../../hooks/useSession';
import {
  formatMoment,
  formatRecordName,
  listDifferences,
} from './describeChange';

/** "June Castellano" over "Address change · 9:05 AM". */
export function useChangeHeading(change: ListedChange) {
  const currentTimeMs = useRenderTime();
  const recordName = formatRecordName(change, useUser().units);
  const fields = listDifferences(change, useSetting('billingEnabled'));
  const label = TEXT.sync.fieldLabels[fields[0]];
  const kind =
    change.entity === 'patient' && label && fields.length === 1
      ? TEXT.sync.formatFieldChange(label)
      : recordName;
  const time = formatMoment(change.payload.updatedAt, currentTimeMs);
  return change.patientName
    ? { title: change.patientName, subtitle: `${kind} · ${time}` }
    : { title: recordName, subtitle: time };
}
