import type { ReactNode } from 'react';
import { TEXT } from '../constant/text';
import type { ServerQueryState } from '../hooks/useServerQuery';
import { describeError } from '../utils/describeError';
import ErrorState from './ErrorState';
import ListSkeleton from './Skeleton';

interface ServerQueryViewProps<Data> {
  query: ServerQueryState<Data> & { reload(): void };
  children(data: Data): ReactNode;
}

/** QueryView for useServerQuery: its error state names the cause. */
export default function ServerQueryView<Data>({
  query,
  children,
}: ServerQueryViewProps<Data>) {
  if (query.status === 'loading') {
    return <ListSkeleton />;
  }
  return query.status === 'error' ? (
    <ErrorState
      title={TEXT.common.loadError.title}
      message={describeError(query.error)}
      onRetry={query.reload}
    />
  ) : (
    children(query.data)
  );
}
