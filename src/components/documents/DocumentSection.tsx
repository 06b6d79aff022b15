import Paperclip from 'lucide-react-native/icons/paperclip';
import { useCallback, useState } from 'react';
import { MAX_DOCUMENT_BYTES } from '../../actions/documents/documentActions';
import { TEXT } from '../../constant/text';
import type { Database } from '../../database/Database';
import { FILE_TABLE, listDocuments } from '../../database/documentRepository';
import { formatFileSize } from '../../domain/documentFiles';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useSubscriptionGate } from '../../hooks/useSubscriptionGate';
import BottomSheet from '../BottomSheet';
import LinkButton from '../LinkButton';
import ListGroup from '../ListGroup';
import ListRow from '../ListRow';
import QueryView from '../QueryView';
import SectionHeader from '../SectionHeader';
import AttachOptions from './AttachOptions';
import DocumentRow from './DocumentRow';

const FIRST_ROW_COUNT = 5;
const MORE_ROW_COUNT = 20;

export default function DocumentSection({ patientId }: { patientId: string }) {
  const runGated = useSubscriptionGate();
  const [isAttaching, setIsAttaching] = useState(false);
  const [limit, setLimit] = useState(FIRST_ROW_COUNT);
  const load = useCallback(
    (database: Database) => listDocuments(database, patientId, limit),
    [patientId, limit],
  );
  const documentQuery = useLocalQuery(['documents', FILE_TABLE], load);
  const text = TEXT.documents;
  return (
    <>
      <SectionHeader
        isLarge
        title={text.title}
        trailing={
          <LinkButton
            label={text.attach}
            icon={Paperclip}
            onPress={() => runGated(() => setIsAttaching(true))}
          />
        }
      />
      <QueryView query={documentQuery} skeleton={null}>
        {({ entries, totalCount }) => (
          <ListGroup>
            {totalCount === 0 && (
              <ListRow
                icon={Paperclip}
                tone="neutral"
                title={text.none}
                subtitle={text.noneHelp}
              />
            )}
            {entries.map(entry => (
              <DocumentRow key={entry.record.id} entry={entry} />
            ))}
            {totalCount > limit && (
              <ListRow
                title={text.formatShowMore(
                  Math.min(totalCount - limit, MORE_ROW_COUNT),
                )}
                onPress={() => setLimit(limit + MORE_ROW_COUNT)}
              />
            )}
          </ListGroup>
        )}
      </QueryView>
      <BottomSheet
        isOpen={isAttaching}
        onClose={() => setIsAttaching(false)}
        title={text.attachSheet.title}
        subtitle={text.attachSheet.formatLimit(
          formatFileSize(MAX_DOCUMENT_BYTES),
        )}
      >
        <AttachOptions
          patientId={patientId}
          onAttached={() => setIsAttaching(false)}
        />
      </BottomSheet>
    </>
  );
}
