import type { Section } from '../../domain/notes/note';
import type { SessionContext } from '../../session/types';
import { createSerialTask } from '../../utils/serialTask';
import { saveTyping, type TypedText } from './noteActions';

const AUTOSAVE_DELAY_MS = 500;

export interface SectionAutosave {
  /** `baseText` is the input's value before this keystroke. */
  queue(section: Section, typedText: TypedText): void;
  isQueued(section: Section): boolean;
  /** Saves what is queued. After a rejection it stays queued. */
  flush(): Promise<void>;
  /** Like `flush`, but passes a failure to `onError`. */
  saveNow(): void;
}

/** Saves typing at most AUTOSAVE_DELAY_MS after a keystroke, also while the user keeps typing. */
export function createSectionAutosave(
  session: SessionContext,
  visitId: string,
  onError: (error: unknown) => void,
): SectionAutosave {
  const queued = new Map<Section, TypedText>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  const flush = createSerialTask(async () => {
    clearTimeout(timer);
    timer = undefined;
    for (const [section, typedText] of [...queued]) {
      await saveTyping(session, visitId, section, typedText);
      const { text } = queued.get(section) ?? typedText;
      if (text === typedText.text) {
        queued.delete(section);
      } else {
        queued.set(section, { text, baseText: typedText.text });
      }
    }
  });

  function saveNow(): void {
    flush().catch(onError);
  }

  return {
    queue(section, { text, baseText }) {
      queued.set(section, {
        text,
        baseText: queued.get(section)?.baseText ?? baseText,
      });
      timer ??= setTimeout(saveNow, AUTOSAVE_DELAY_MS);
    },
    isQueued: section => queued.has(section),
    flush,
    saveNow,
  };
}
