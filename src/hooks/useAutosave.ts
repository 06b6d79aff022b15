import { useEffect, useState } from 'react';
import { createAutosave, type Autosave } from '../actions/notes/autosave';
import { showToast } from '../components/Toast';
import { TEXT } from '../constant/text';
import type { TypedText } from '../domain/notes/note';
import { useServices } from './useServices';

/**
 * Also saves at once when the app leaves the foreground or the caller unmounts. Only the first
 * render's `saveText` is used.
 */
export function useAutosave<Field>(
  saveText: (field: Field, typedText: TypedText) => Promise<void>,
): Autosave<Field> {
  const { appState, crashReporter } = useServices();
  const [autosave] = useState(() =>
    createAutosave(saveText, error => {
      crashReporter.report(error);
      showToast({ message: TEXT.notes.saveFailed, isError: true });
    }),
  );
  useEffect(() => {
    const unsubscribe = appState.subscribe(autosave.saveNow);
    return () => {
      unsubscribe();
      autosave.saveNow();
    };
  }, [appState, autosave]);
  return autosave;
}
