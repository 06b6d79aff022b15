import { useCallback, useLayoutEffect, useMemo, useRef, useState } from 'react';
import type { Database } from '../database/Database';
import {
  searchPatients,
  type PatientCriteria,
} from '../database/patientRepository';
import { parseSearchTerms } from '../domain/search';
import { useLocalQuery } from './useLocalQuery';
import { usePageLimit } from './usePageLimit';

const NO_FILTER = {};

/** The patients that match the search text, or `filter`, which must be memoized, while it is empty. */
export function usePatientSearch(filter: PatientCriteria = NO_FILTER) {
  const [searchText, setSearchText] = useState('');
  const criteria: PatientCriteria = useMemo(() => {
    const terms = parseSearchTerms(searchText);
    return terms.length > 0 ? { terms } : filter;
  }, [searchText, filter]);
  const [limit, extendLimit] = usePageLimit(criteria);
  const load = useCallback(
    async (database: Database) => ({
      ...(await searchPatients(database, criteria, limit)),
      criteria,
    }),
    [criteria, limit],
  );
  const query = useLocalQuery(
    criteria.scheduledIn ? ['patients', 'appointments'] : ['patients'],
    load,
  );
  // A ref keeps `loadMore` the same across keystrokes, so that a memoized list does not render.
  const extendRef = useRef(() => {});
  useLayoutEffect(() => {
    extendRef.current = () => extendLimit(query.data?.totalCount ?? 0);
  });
  const loadMore = useCallback(() => extendRef.current(), []);
  return { searchText, setSearchText, query, loadMore };
}
