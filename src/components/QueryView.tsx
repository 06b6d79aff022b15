import type { ReactNode } from 'react';
import type { QueryState } from '../hooks/useLocalQuery';
import ErrorState from './ErrorState';
import ListSkeleton from './Skeleton';

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

/** Renders the loading and error states of a query, and `children` once it has data. */
export default function QueryView<Data>({
  query,
  skeleton = <ListSkeleton />,
  children,
}: QueryViewProps<Data>) {
  if (query.status === 'loading') {
    return skeleton;
  }
  return query.status === 'error' ? (
    <ErrorState onRetry={query.retry} />
  ) : (
    children(query.data)
  );
}
