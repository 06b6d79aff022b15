import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { exportAccount } from '../../../actions/account/accountActions';
import { ConfirmSheet, FieldMessage, ListRow } from '../../../components';
import { TEXT } from '../../../constant/text';
import { useSession } from '../../../hooks/useSession';
import { useUnsyncedWork } from '../useUnsyncedWork';

const text = TEXT.security.exportData;

function UnsyncedWarning() {
  const work = useUnsyncedWork().data;
  return work ? (
    <FieldMessage tone="warning" message={text.formatUnsynced(work)} />
  ) : null;
}

export default function ExportRow({ subtitle }: { subtitle?: string }) {
  const session = useSession();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        title={text.title}
        subtitle={subtitle}
        icon={Download}
        tone="primary"
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      <ConfirmSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        icon={Download}
        title={text.title}
        message={text.message}
        confirmLabel={text.confirm}
        isDestructive={false}
        onConfirm={() => exportAccount(session)}
      >
        <UnsyncedWarning />
      </ConfirmSheet>
    </>
  );
}
