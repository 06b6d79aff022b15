import FolderOpen from 'lucide-react-native/icons/folder-open';
import { IconButton, ScreenHeader, ScreenLayout } from '../../../components';
import { TEXT } from '../../../constant/text';
import ImportIntro from './ImportIntro';
import ImportReview from './ImportReview';
import { usePatientImport } from './usePatientImport';

export default function ImportScreen() {
  const { pending, refusal, isLoading, chooseFile, changeChoices } =
    usePatientImport();
  return (
    <ScreenLayout>
      <ScreenHeader
        title={TEXT.imports.title}
        subtitle={pending?.file.name ?? undefined}
        trailing={
          pending && (
            <IconButton
              icon={FolderOpen}
              label={TEXT.imports.chooseAnother}
              isDisabled={isLoading}
              onPress={chooseFile}
            />
          )
        }
      />
      {pending ? (
        <ImportReview
          pending={pending}
          isLoading={isLoading}
          onChange={changeChoices}
        />
      ) : (
        <ImportIntro
          refusal={refusal}
          isLoading={isLoading}
          onChooseFile={chooseFile}
        />
      )}
    </ScreenLayout>
  );
}
