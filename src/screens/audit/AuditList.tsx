import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  loadAuditPage,
  type AuditRowPage,
} from '../../actions/audit/auditActions';
import { Avatar, ListCell, ListRow, VirtualList } from '../../components';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRenderTime } from '../../hooks/useCurrentTime';
import { useSession } from '../../hooks/useSession';
import { formatRelativeDate, formatTime } from '../../utils/format';
import { spacing } from '../../utils/theme';

/** Starts from `firstPage` as it was at mount, so that new entries do not move the list. */
export default function AuditList({ firstPage }: { firstPage: AuditRowPage }) {
  const session = useSession();
  const [{ rows, nextBefore }, setLoaded] = useState(firstPage);
  const [loadOlderRows] = useAsyncAction(async () => {
    if (nextBefore !== null) {
      const page = await loadAuditPage(session, nextBefore);
      setLoaded({ ...page, rows: [...rows, ...page.rows] });
    }
  });
  const currentTimeMs = useRenderTime();
  return (
    <VirtualList
      data={rows}
      keyExtractor={row => String(row.id)}
      onEndReached={loadOlderRows}
      contentContainerStyle={styles.list}
      renderItem={({ item: row, index }) => (
        <ListCell isFirst={index === 0} isLast={index === rows.length - 1}>
          <ListRow
            leading={<Avatar name={row.actorName} size={40} />}
            title={[row.description, row.patientName]
              .filter(Boolean)
              .join(' · ')}
            subtitle={`${row.actorName} · ${formatRelativeDate(
              row.occurredAt,
              currentTimeMs,
            )}, ${formatTime(row.occurredAt)}`}
          />
        </ListCell>
      )}
    />
  );
}

const styles = StyleSheet.create({
  list: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
});
