import { useEffect, useState } from 'react';
import { pickFileWithinLimit } from '../../../actions/documents/pickFile';
import {
  MAX_IMPORT_BYTES,
  previewImport,
  type ImportChoices,
  type ImportPreview,
} from '../../../actions/patients/importActions';
import { ApiError } from '../../../api/ApiError';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { useSession } from '../../../hooks/useSession';
import { FileError, type TemporaryFile } from '../../../services/documents';

export interface PendingImport {
  file: TemporaryFile;
  choices: ImportChoices;
  preview: ImportPreview;
}

/** A chosen file with its preview. The file's temporary copy lasts as long as the screen. */
export function usePatientImport() {
  const session = useSession();
  const { documents } = session.services;
  const [file, setFile] = useState<TemporaryFile>();
  const [pending, setPending] = useState<PendingImport | null>(null);
  const [refusal, setRefusal] = useState<ApiError | FileError | null>(null);

  useEffect(
    () => () => {
      if (file) {
        documents.discardFile(file);
      }
    },
    [documents, file],
  );

  async function loadPreview(source: TemporaryFile, choices: ImportChoices) {
    const preview = await previewImport(session, source, choices);
    setPending({ file: source, choices, preview });
  }

  const [chooseFile, isChoosing] = useAsyncAction(async () => {
    try {
      const picked = await pickFileWithinLimit(documents, {
        source: 'files',
        maxBytes: MAX_IMPORT_BYTES,
      });
      if (picked) {
        setFile(picked);
        setPending(null);
        setRefusal(null);
        await loadPreview(picked, {});
      }
    } catch (error) {
      if (!(error instanceof ApiError || error instanceof FileError)) {
        throw error;
      }
      setPending(null);
      setRefusal(error);
    }
  });

  const [changeChoices, isUpdating] = useAsyncAction(
    async (changes: ImportChoices) => {
      if (pending) {
        await loadPreview(pending.file, { ...pending.choices, ...changes });
      }
    },
  );

  return {
    pending,
    refusal,
    isLoading: isChoosing || isUpdating,
    chooseFile,
    changeChoices,
  };
}
