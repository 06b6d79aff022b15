import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { StyleSheet, View } from 'react-native';
import { MAX_IMPORT_BYTES } from '../../../actions/patients/importActions';
import type { ApiError } from '../../../api/ApiError';
import {
  ActionBar,
  AppText,
  Banner,
  Button,
  EmptyState,
} from '../../../components';
import FileErrorBanner from '../../../components/documents/FileErrorBanner';
import { TEXT } from '../../../constant/text';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { FileError } from '../../../services/documents';
import { describeError } from '../../../utils/describeError';
import { spacing } from '../../../utils/theme';

interface ImportIntroProps {
  refusal: ApiError | FileError | null;
  isLoading: boolean;
  onChooseFile(): void;
}

function RefusalBanner({ error }: { error: ApiError | FileError }) {
  const text = TEXT.imports;
  if (error instanceof FileError) {
    return <FileErrorBanner error={error} maxBytes={MAX_IMPORT_BYTES} />;
  }
  const rowNumber = error.fields[0]?.field.replace('rows.', '');
  return (
    <Banner
      tone="danger"
      icon={CircleAlert}
      title={text.errorTitle}
      message={describeError(error, {
        ...text.errors,
        unbalanced_quotes: text.formatUnbalancedQuotes(rowNumber),
      })}
    />
  );
}

export default function ImportIntro({
  refusal,
  isLoading,
  onChooseFile,
}: ImportIntroProps) {
  const isOnline = useIsOnline();
  const text = TEXT.imports;
  return (
    <>
      <View style={styles.banner}>
        {isOnline ? (
          refusal && <RefusalBanner error={refusal} />
        ) : (
          <Banner tone="primary" icon={CloudOff} {...text.offline} />
        )}
      </View>
      <EmptyState
        icon={FileSpreadsheet}
        title={text.intro.title}
        message={text.intro.message}
      >
        <AppText variant="caption" color="textSecondary" isCentered>
          {text.intro.limits}
        </AppText>
      </EmptyState>
      <ActionBar isPlain>
        <Button
          label={text.choose}
          isDisabled={!isOnline}
          isLoading={isLoading}
          onPress={onChooseFile}
        />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({ banner: { paddingHorizontal: spacing.lg } });
