import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { QueryState } from '../hooks/useLocalQuery';
import ErrorState from './ErrorState';
import ListSkeleton from './Skeleton';

// Most local queries end sooner, and their skeleton would only flash.
const SKELETON_DELAY_MS = 150;

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  children(data: Data): ReactNode;
}

function DelayedSkeleton({ children }: { children: ReactNode }) {
  const [isShown, setIsShown] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setIsShown(true), SKELETON_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);
  return <View style={styles.fill}>{isShown && children}</View>;
}

/** Renders the loading and error states of a query, and `children` once it has data. */
export default function QueryView<Data>({
  query,
  skeleton = <ListSkeleton />,
  children,
}: QueryViewProps<Data>) {
  if (query.status === 'loading') {
    return skeleton && <DelayedSkeleton>{skeleton}</DelayedSkeleton>;
  }
  return query.status === 'error' ? (
    <ErrorState onRetry={query.retry} />
  ) : (
    children(query.data)
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
