import { useEffect, useState } from 'react';
import {
  createSectionAutosave,
  type SectionAutosave,
} from '../actions/notes/sectionAutosave';
import { showToast } from '../components/Toast';
import { TEXT } from '../constant/text';
import { useSession } from './useSession';

/** Also saves at once when the app leaves the foreground or the editor closes. */
export function useSectionAutosave(visitId: string): SectionAutosave {
  const session = useSession();
  const [autosave] = useState(() =>
    createSectionAutosave(session, visitId, error => {
      session.services.crashReporter.report(error);
      showToast({ message: TEXT.notes.saveFailed, isError: true });
    }),
  );
  useEffect(() => {
    const unsubscribe = session.services.appState.subscribe(autosave.saveNow);
    return () => {
      unsubscribe();
      autosave.saveNow();
    };
  }, [autosave, session]);
  return autosave;
}
