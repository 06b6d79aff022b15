import CloudOff from 'lucide-react-native/icons/cloud-off';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { signOut } from '../../actions/auth/sessionActions';
import { ConfirmSheet, LinkButton, ListRow } from '../../components';
import { TEXT } from '../../constant/text';
import { useSession } from '../../hooks/useSession';
import { useAppDispatch } from '../../redux/hooks';
import { useUnsyncedWork } from './useUnsyncedWork';

const text = TEXT.settings.signOut;

export default function SignOutRow() {
  const dispatch = useAppDispatch();
  const { sync } = useSession();
  const { status, data: work } = useUnsyncedWork();
  const [openSheet, setOpenSheet] = useState<'signOut' | 'discard'>();
  const closeSheet = () => setOpenSheet(undefined);
  const syncedMessage = status === 'success' ? text.syncedMessage : '';
  return (
    <>
      <ListRow
        title={text.label}
        icon={LogOut}
        tone="primary"
        onPress={() => {
          sync.syncNow();
          setOpenSheet('signOut');
        }}
      />
      <ConfirmSheet
        isOpen={openSheet === 'signOut' || (openSheet === 'discard' && !work)}
        onClose={closeSheet}
        icon={work ? CloudOff : LogOut}
        title={work ? text.unsyncedTitle : text.title}
        message={work ? text.formatUnsyncedMessage(work) : syncedMessage}
        confirmLabel={work ? text.keep : text.label}
        isDestructive={false}
        onConfirm={() => dispatch(signOut())}
      >
        {work && (
          <LinkButton
            label={text.discardLink}
            color="danger"
            onPress={() => setOpenSheet('discard')}
            style={styles.discardLink}
          />
        )}
      </ConfirmSheet>
      <ConfirmSheet
        isOpen={openSheet === 'discard' && !!work}
        onClose={closeSheet}
        icon={Trash}
        title={text.discardTitle}
        message={text.formatDiscardMessage(work ?? '')}
        confirmLabel={text.discard}
        onConfirm={() => dispatch(signOut({ shouldDiscardWork: true }))}
      />
    </>
  );
}

const styles = StyleSheet.create({ discardLink: { alignSelf: 'center' } });
