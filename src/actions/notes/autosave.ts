import type { TypedText } from '../../domain/notes/note';
import { createSerialTask } from '../../utils/serialTask';

const AUTOSAVE_DELAY_MS = 500;

export interface Autosave<Field> {
  /** `baseText` is the input's value before this keystroke. */
  queue(field: Field, typedText: TypedText): void;
  isQueued(field: Field): boolean;
  /** Saves what is queued. After a rejection it stays queued. */
  flush(): Promise<void>;
  /** Like `flush`, but passes a failure to `onError`. */
  saveNow(): void;
}

/** Saves typing at most AUTOSAVE_DELAY_MS after a keystroke, also while the user keeps typing. */
export function createAutosave<Field>(
  saveText: (field: Field, typedText: TypedText) => Promise<void>,
  onError: (error: unknown) => void,
): Autosave<Field> {
  const queued = new Map<Field, TypedText>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  const flush = createSerialTask(async () => {
    clearTimeout(timer);
    timer = undefined;
    for (const [field, typedText] of [...queued]) {
      await saveText(field, typedText);
      const { text } = queued.get(field) ?? typedText;
      if (text === typedText.text) {
        queued.delete(field);
      } else {
        queued.set(field, { text, baseText: typedText.text });
      }
    }
  });

  function saveNow(): void {
    flush().catch(onError);
  }

  return {
    queue(field, { text, baseText }) {
      queued.set(field, {
        text,
        baseText: queued.get(field)?.baseText ?? baseText,
      });
      timer ??= setTimeout(saveNow, AUTOSAVE_DELAY_MS);
    },
    isQueued: field => queued.has(field),
    flush,
    saveNow,
  };
}
