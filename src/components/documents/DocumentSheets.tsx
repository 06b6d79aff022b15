import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {
  deleteDocument,
  retryUpload,
} from '../../actions/documents/documentActions';
import { TEXT } from '../../constant/text';
import type { DocumentEntry } from '../../database/documentRepository';
import { formatFileSize } from '../../domain/documentFiles';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSession } from '../../hooks/useSession';
import { formatLongDate } from '../../utils/format';
import BottomSheet from '../BottomSheet';
import ConfirmSheet from '../ConfirmSheet';
import FormSheet from '../FormSheet';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';
import { showToast } from '../Toast';
import RenameForm from './RenameForm';

export type DocumentSheetName = 'options' | 'rename' | 'delete' | null;

interface DocumentSheetsProps {
  entry: DocumentEntry;
  openSheet: DocumentSheetName;
  setOpenSheet(name: DocumentSheetName): void;
  /** Undefined while the file is neither on this phone nor on the server. */
  onOpenFile?(): void;
}

export default function DocumentSheets({
  entry: { record, fileState },
  openSheet,
  setOpenSheet,
  onOpenFile,
}: DocumentSheetsProps) {
  const session = useSession();
  const text = TEXT.documents;
  const closeSheet = () => setOpenSheet(null);
  const [uploadAgain] = useAsyncAction(async () => {
    await retryUpload(session, record.id);
    closeSheet();
  });
  return (
    <>
      <BottomSheet
        isOpen={openSheet === 'options'}
        onClose={closeSheet}
        title={text.optionsTitle}
        subtitle={[
          record.fileName,
          formatFileSize(record.sizeBytes),
          formatLongDate(record.uploadedAt),
        ].join(' · ')}
      >
        <ListGroup>
          {onOpenFile && (
            <ListRow
              icon={Eye}
              title={text.open}
              onPress={() => {
                closeSheet();
                onOpenFile();
              }}
            />
          )}
          {fileState === 'failed' && (
            <ListRow
              icon={CloudUpload}
              title={text.retryUpload}
              onPress={uploadAgain}
            />
          )}
          <ListRow
            icon={Pencil}
            title={text.rename.action}
            onPress={() => setOpenSheet('rename')}
          />
          <ListRow
            icon={Trash2}
            title={text.deletion.action}
            isDestructive
            onPress={() => setOpenSheet('delete')}
          />
        </ListGroup>
      </BottomSheet>
      <FormSheet
        isOpen={openSheet === 'rename'}
        onClose={closeSheet}
        title={text.rename.title}
      >
        <RenameForm record={record} onSaved={closeSheet} />
      </FormSheet>
      <ConfirmSheet
        isOpen={openSheet === 'delete'}
        onClose={closeSheet}
        icon={Trash2}
        title={text.deletion.title}
        message={text.deletion.formatMessage(record.fileName)}
        confirmLabel={text.deletion.action}
        onConfirm={async () => {
          await deleteDocument(session, record.id);
          showToast({ message: text.deletion.deleted });
        }}
      />
    </>
  );
}
