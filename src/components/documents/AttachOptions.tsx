import Camera from 'lucide-react-native/icons/camera';
import Folder from 'lucide-react-native/icons/folder';
import Image from 'lucide-react-native/icons/image';
import { useState } from 'react';
import { ActivityIndicator } from 'react-native';
import {
  attachDocument,
  MAX_DOCUMENT_BYTES,
} from '../../actions/documents/documentActions';
import { TEXT } from '../../constant/text';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSession } from '../../hooks/useSession';
import { FileError, type FileSource } from '../../services/documents';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';
import { showToast } from '../Toast';
import FileErrorBanner from './FileErrorBanner';

const OPTIONS = [
  { source: 'camera', icon: Camera, tone: 'info' },
  { source: 'photos', icon: Image, tone: 'onSite' },
  { source: 'files', icon: Folder, tone: 'primary' },
] as const;

interface AttachOptionsProps {
  patientId: string;
  onAttached(): void;
}

export default function AttachOptions({
  patientId,
  onAttached,
}: AttachOptionsProps) {
  const session = useSession();
  const text = TEXT.documents.attachSheet;
  const [lastSource, setLastSource] = useState<FileSource>();
  const [fileError, setFileError] = useState<FileError | null>(null);
  const [attachFrom, isAttaching] = useAsyncAction(
    async (source: FileSource) => {
      setLastSource(source);
      setFileError(null);
      try {
        if (await attachDocument(session, patientId, source)) {
          onAttached();
          showToast({ message: text.attached });
        }
      } catch (error) {
        if (!(error instanceof FileError)) {
          throw error;
        }
        setFileError(error);
      }
    },
  );
  return (
    <>
      {fileError && (
        <FileErrorBanner error={fileError} maxBytes={MAX_DOCUMENT_BYTES} />
      )}
      <ListGroup>
        {OPTIONS.map(({ source, icon, tone }) => (
          <ListRow
            key={source}
            icon={icon}
            tone={tone}
            title={text[source]}
            trailing={
              isAttaching &&
              source === lastSource && (
                <ActivityIndicator aria-label={TEXT.common.loading} />
              )
            }
            hasChevron
            onPress={() => attachFrom(source)}
          />
        ))}
      </ListGroup>
    </>
  );
}
