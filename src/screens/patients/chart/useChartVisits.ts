import { useCallback } from 'react';
import {
  CHART_VISIT_TABLES,
  listChartVisits,
  type VisitPeriod,
} from '../../../database/chartRepository';
import type { Database } from '../../../database/Database';
import { toInstant } from '../../../domain/dates';
import { useCurrentDate } from '../../../hooks/useCurrentTime';
import { useLocalQuery } from '../../../hooks/useLocalQuery';

export function useChartVisits(
  patientId: string,
  period: VisitPeriod,
  limit: number,
) {
  const dayStart = toInstant(useCurrentDate());
  const load = useCallback(
    (database: Database) =>
      listChartVisits(database, { patientId, period, dayStart }, limit),
    [patientId, period, dayStart, limit],
  );
  return useLocalQuery(CHART_VISIT_TABLES, load);
}
