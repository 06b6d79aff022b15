import { useState } from 'react';
import { renameDocument } from '../../actions/documents/documentActions';
import { LIMITS } from '../../api/generated/limits';
import { TEXT } from '../../constant/text';
import { splitFileName } from '../../domain/documentFiles';
import type { PatientDocument } from '../../domain/records';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSession } from '../../hooks/useSession';
import Button from '../Button';
import { useSheetDiscardGuard } from '../FormSheet';
import TextField from '../TextField';

interface RenameFormProps {
  record: PatientDocument;
  onSaved(): void;
}

export default function RenameForm({ record, onSaved }: RenameFormProps) {
  const session = useSession();
  const text = TEXT.documents.rename;
  const { baseName, extension } = splitFileName(record.fileName);
  const [name, setName] = useState(baseName);
  const [isRefused, setIsRefused] = useState(false);
  const isEmpty = name.trim() === '';
  useSheetDiscardGuard(name !== baseName);

  const [saveName, isSaving] = useAsyncAction(async () => {
    setIsRefused(isEmpty);
    if (!isEmpty) {
      await renameDocument(session, record, name);
      onSaved();
    }
  });

  return (
    <>
      <TextField
        label={text.label}
        value={name}
        onChangeText={setName}
        onSubmitEditing={() => saveName()}
        maxLength={LIMITS.Document.fileName.maxLength - extension.length}
        suffix={extension || undefined}
        autoFocus
        selectTextOnFocus
        error={isRefused && isEmpty ? text.empty : undefined}
      />
      <Button label={text.save} isLoading={isSaving} onPress={saveName} />
    </>
  );
}
