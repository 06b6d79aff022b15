import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { loadAuditPage } from '../../actions/audit/auditActions';
import {
  ActionBar,
  BottomSheet,
  Button,
  ScreenHeader,
  ScreenLayout,
} from '../../components';
import ServerQueryView from '../../components/ServerQueryView';
import { TEXT } from '../../constant/text';
import { useServerQuery } from '../../hooks/useServerQuery';
import AuditExportForm from './AuditExportForm';
import AuditList from './AuditList';

export default function AuditLogScreen() {
  const query = useServerQuery(loadAuditPage);
  const [isExportOpen, setIsExportOpen] = useState(false);
  const closeExport = () => setIsExportOpen(false);
  return (
    <ScreenLayout>
      <ScreenHeader title={TEXT.audit.title} />
      <ServerQueryView query={query}>
        {page => (
          <>
            <AuditList firstPage={page} />
            <ActionBar>
              <Button
                label={TEXT.audit.export}
                icon={Share}
                onPress={() => setIsExportOpen(true)}
              />
            </ActionBar>
          </>
        )}
      </ServerQueryView>
      <BottomSheet
        isOpen={isExportOpen}
        onClose={closeExport}
        title={TEXT.audit.exportTitle}
      >
        <AuditExportForm onDone={closeExport} />
      </BottomSheet>
    </ScreenLayout>
  );
}
