import Ellipsis from 'lucide-react-native/icons/ellipsis';
import File from 'lucide-react-native/icons/file';
import FileText from 'lucide-react-native/icons/file-text';
import Image from 'lucide-react-native/icons/image';
import { useState, useSyncExternalStore } from 'react';
import { View } from 'react-native';
import { loadDocumentUri } from '../../actions/documents/documentActions';
import { TEXT } from '../../constant/text';
import type { DocumentEntry } from '../../database/documentRepository';
import { formatFileSize, isPhoto } from '../../domain/documentFiles';
import { useRenderTime } from '../../hooks/useCurrentTime';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/routes';
import { formatRelativeDate } from '../../utils/format';
import { createStyles, spacing } from '../../utils/theme';
import AppText from '../AppText';
import IconButton from '../IconButton';
import ListRow from '../ListRow';
import DocumentSheets, { type DocumentSheetName } from './DocumentSheets';
import { useFileAction } from './useFileAction';

function getAppearance(mime: string) {
  if (mime.startsWith('image/')) {
    return { icon: Image, tone: 'info' } as const;
  }
  return mime === 'application/pdf'
    ? ({ icon: FileText, tone: 'danger' } as const)
    : ({ icon: File, tone: 'primary' } as const);
}

function describeStatus(
  { record, fileState }: DocumentEntry,
  percentage: number | null,
): string | null {
  const text = TEXT.documents.status;
  if (percentage !== null) {
    return fileState === 'attached'
      ? text.formatUploading(percentage)
      : text.formatDownloading(percentage);
  }
  if (fileState === null) {
    return record.storageId ? text.remote : text.notUploaded;
  }
  return {
    attached: text.waiting,
    failed: text.failed,
    uploaded: null,
    downloaded: null,
  }[fileState];
}

export default function DocumentRow({ entry }: { entry: DocumentEntry }) {
  const styles = useStyles();
  const session = useSession();
  const currentTimeMs = useRenderTime();
  const navigation = useAppNavigation();
  const { record, fileState } = entry;
  const { progress } = session.documentTransfers;
  const percentage = useSyncExternalStore(progress.subscribe, () =>
    progress.getPercentage(record.id),
  );
  const [openSheet, setOpenSheet] = useState<DocumentSheetName>(null);
  const status = describeStatus(entry, percentage);

  const [openFile] = useFileAction(async () => {
    const uri = await loadDocumentUri(session, record);
    // The user may have left the chart during a long download.
    if (!navigation.isFocused()) {
      return;
    }
    if (isPhoto(record.mime)) {
      navigation.navigate('Photo', { documentId: record.id, uri });
    } else {
      await session.services.documents.viewFile(
        { uri, mime: record.mime },
        record.fileName,
      );
    }
  });
  const onOpenFile = fileState || record.storageId ? openFile : undefined;

  return (
    <View style={styles.row}>
      <ListRow
        {...getAppearance(record.mime)}
        title={record.fileName}
        subtitle={
          <>
            {formatFileSize(record.sizeBytes)}
            {' · '}
            {formatRelativeDate(record.uploadedAt, currentTimeMs)}
            {status && (
              <AppText
                variant="caption"
                color={fileState === 'failed' ? 'danger' : 'primary'}
              >
                {`\n${status}`}
              </AppText>
            )}
          </>
        }
        onPress={onOpenFile}
        style={styles.summary}
      />
      <IconButton
        icon={Ellipsis}
        label={TEXT.documents.formatOptions(record.fileName)}
        variant="plain"
        onPress={() => setOpenSheet('options')}
      />
      {percentage !== null && (
        <View
          role="progressbar"
          aria-label={record.fileName}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percentage}
          style={[styles.progress, { width: `${percentage}%` }]}
        />
      )}
      <DocumentSheets
        entry={entry}
        openSheet={openSheet}
        setOpenSheet={setOpenSheet}
        onOpenFile={onOpenFile}
      />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  summary: { flex: 1, paddingRight: 0 },
  progress: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    height: 3,
    backgroundColor: colors.info,
  },
}));
