import Inbox from 'lucide-react-native/icons/inbox';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  acceptQuarantinedItem,
  discardQuarantinedItem,
  listQuarantine,
} from '../../actions/organization/quarantineActions';
import {
  AppText,
  ConfirmSheet,
  EmptyState,
  ScreenHeader,
  ScreenLayout,
  showToast,
  VirtualList,
} from '../../components';
import ServerQueryView from '../../components/ServerQueryView';
import { TEXT } from '../../constant/text';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useSession } from '../../hooks/useSession';
import { spacing } from '../../utils/theme';
import QuarantineCard from './QuarantineCard';
import { showOrganizationError } from './showOrganizationError';
import { useLiveServerQuery } from './useLiveServerQuery';

const text = TEXT.organization.quarantine;

export default function QuarantineScreen() {
  const session = useSession();
  const paddingBottom = useBottomInset();
  const query = useLiveServerQuery(listQuarantine);
  const { reload } = query;
  const [acceptedId, setAcceptedId] = useState<string | null>(null);
  const [discardedId, setDiscardedId] = useState<string | null>(null);
  const [acceptItem, isAccepting] = useAsyncAction(async (id: string) => {
    setAcceptedId(id);
    await acceptQuarantinedItem(session, id).finally(reload);
    showToast({ message: text.accepted });
  }, showOrganizationError);
  const [discardItem] = useAsyncAction(
    (id: string) => discardQuarantinedItem(session, id).finally(reload),
    showOrganizationError,
  );

  return (
    <ScreenLayout>
      <ScreenHeader title={text.title} />
      <ServerQueryView query={query}>
        {({ entries }) =>
          entries.length === 0 ? (
            <EmptyState icon={Inbox} {...text.empty} />
          ) : (
            <VirtualList
              data={entries}
              keyExtractor={entry => entry.id}
              contentContainerStyle={{ ...styles.list, paddingBottom }}
              ListHeaderComponent={
                <AppText
                  variant="subhead"
                  color="textSecondary"
                  style={styles.intro}
                >
                  {text.intro}
                </AppText>
              }
              renderItem={({ item }) => (
                <QuarantineCard
                  entry={item}
                  isAccepting={isAccepting && acceptedId === item.id}
                  onAccept={() => acceptItem(item.id)}
                  onDiscard={() => setDiscardedId(item.id)}
                />
              )}
            />
          )
        }
      </ServerQueryView>
      <ConfirmSheet
        isOpen={discardedId !== null}
        onClose={() => setDiscardedId(null)}
        icon={Trash}
        title={text.discardTitle}
        message={text.discardMessage}
        confirmLabel={text.discardConfirm}
        onConfirm={() => discardedId && discardItem(discardedId)}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg },
  intro: { paddingHorizontal: spacing.xs, paddingBottom: spacing.md },
});
