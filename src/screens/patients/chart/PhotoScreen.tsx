import ImageOff from 'lucide-react-native/icons/image-off';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import { useState } from 'react';
import { Image, ScrollView, StyleSheet } from 'react-native';
import {
  EmptyState,
  IconButton,
  ScreenHeader,
  ScreenLayout,
} from '../../../components';
import { useFileAction } from '../../../components/documents/useFileAction';
import { TEXT } from '../../../constant/text';
import { useRecord } from '../../../hooks/useLocalQuery';
import { useServices } from '../../../hooks/useServices';
import { useRouteParams } from '../../../navigation/routes';
import { formatLongDate } from '../../../utils/format';

const MAX_ZOOM_SCALE = 5;

/** Shows a photo inside the app, and so behind the app lock. */
export default function PhotoScreen() {
  const { documentId, uri } = useRouteParams<'Photo'>();
  const { documents } = useServices();
  const record = useRecord('document', documentId).data;
  const [hasFailed, setHasFailed] = useState(false);
  const [openViewer] = useFileAction(documents.viewFile);
  return (
    <ScreenLayout>
      <ScreenHeader
        backKind="close"
        title={record?.fileName}
        subtitle={record ? formatLongDate(record.uploadedAt) : undefined}
        trailing={
          record && (
            <IconButton
              icon={Maximize2}
              label={TEXT.documents.openInViewer}
              onPress={() =>
                openViewer({ uri, mime: record.mime }, record.fileName)
              }
            />
          )
        }
      />
      {hasFailed || record === null ? (
        <EmptyState icon={ImageOff} {...TEXT.documents.photoError} />
      ) : (
        <ScrollView
          maximumZoomScale={MAX_ZOOM_SCALE}
          contentContainerStyle={styles.fill}
        >
          <Image
            source={{ uri }}
            resizeMode="contain"
            accessible
            aria-label={record?.fileName}
            onError={() => setHasFailed(true)}
            style={styles.fill}
          />
        </ScrollView>
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
