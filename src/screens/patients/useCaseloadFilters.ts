import moment from 'moment';
import { useCallback, useMemo } from 'react';
import type { Database } from '../../database/Database';
import {
  countPatients,
  getFirstStartTimes,
} from '../../database/patientRepository';
import { getDayRange, toLocalDate } from '../../domain/dates';
import { useCurrentDate } from '../../hooks/useCurrentTime';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useUser } from '../../hooks/useSession';

export const FILTER_NAMES = ['all', 'today', 'week', 'deleted'] as const;
export type FilterName = (typeof FILTER_NAMES)[number];

/** The criteria of each filter chip, with its patient count and today's visit times. */
export function useCaseloadFilters() {
  const { id: clinicianId } = useUser();
  const today = useCurrentDate();
  const filters = useMemo(() => {
    const weekStart = toLocalDate(moment(today).startOf('week'));
    return {
      all: {},
      today: { scheduledIn: { clinicianId, range: getDayRange(today) } },
      week: { scheduledIn: { clinicianId, range: getDayRange(weekStart, 7) } },
      deleted: { isDeleted: true },
    };
  }, [clinicianId, today]);
  const load = useCallback(
    async (database: Database) => ({
      counts: {
        all: await countPatients(database, filters.all),
        today: await countPatients(database, filters.today),
        week: await countPatients(database, filters.week),
        deleted: await countPatients(database, filters.deleted),
      },
      startTimes: await getFirstStartTimes(database, filters.today.scheduledIn),
    }),
    [filters],
  );
  return {
    filters,
    summaryQuery: useLocalQuery(['patients', 'appointments'], load),
  };
}
