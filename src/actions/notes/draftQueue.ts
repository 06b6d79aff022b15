import { ApiError } from '../../api/ApiError';
import {
  buildDeleteJobStatement,
  DRAFT_JOB_TABLE,
  listDraftJobs,
  type DraftJob,
} from '../../database/dictationRepository';
import { getVisitNote } from '../../database/noteRepository';
import {
  applyDraft,
  buildMalformedDraft,
  parseDraft,
  type Draft,
} from '../../domain/notes/draft';
import { getUndraftedTranscript } from '../../domain/notes/note';
import { redactTranscript } from '../../domain/notes/redaction';
import type { Note, Patient } from '../../domain/records';
import type { SessionContext, SessionWorker } from '../../session/types';
import { createEmitter, type Unsubscribe } from '../../utils/emitter';
import { createSerialTask } from '../../utils/serialTask';
import { recoverSegments } from './transcriptActions';

const RETRY_DELAY_MS = 30_000;
const MIN_POLL_DELAY_MS = 1000;

export interface DraftQueue extends SessionWorker {
  /** Drafts every note that is due. Never rejects. */
  run(): Promise<void>;
  /** Whether the latest request for the note failed. */
  isRetrying(noteId: string): boolean;
  subscribe(listener: () => void): Unsubscribe;
}

/** Drafts the notes that this phone recorded: at once, after each sync, and on a timer while any waits. */
export function createDraftQueue(context: SessionContext): DraftQueue {
  const { api, database, records, services, sync } = context;
  const changes = createEmitter();
  const failedNoteIds = new Set<string>();
  /** The notes that the server is still drafting, each with the timer of its next request. */
  const pollTimers = new Map<string, ReturnType<typeof setTimeout>>();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let subscriptions: Unsubscribe[] = [];
  let recovery: Promise<void> = Promise.resolve();
  let isStopped = false;

  /** Null while the server is still drafting. */
  async function fetchDraft(
    note: Note,
    patient: Patient,
  ): Promise<Draft | null> {
    const transcript = getUndraftedTranscript(note);
    const redaction = redactTranscript(transcript, patient);
    const discipline = context.getState().auth.user?.discipline ?? 'other';
    try {
      const reply = await api.post('/notes/draft', {
        body: { transcript: redaction.text, discipline },
      });
      if (reply && 'retryAfterSeconds' in reply) {
        schedulePoll(note.id, reply.retryAfterSeconds * 1000);
        return null;
      }
      return parseDraft(reply, redaction) ?? buildMalformedDraft(transcript);
    } catch (error) {
      // Repeating a refused request would leave the note waiting forever.
      if (
        error instanceof ApiError &&
        !error.isTransient &&
        error.status !== 401
      ) {
        return buildMalformedDraft(transcript);
      }
      throw error;
    }
  }

  function schedulePoll(noteId: string, delayMs: number): void {
    if (!isStopped) {
      const timer = setTimeout(() => {
        pollTimers.delete(noteId);
        run();
      }, Math.max(MIN_POLL_DELAY_MS, delayMs));
      pollTimers.set(noteId, timer);
    }
  }

  /** Returns the note if it awaits its draft, and deletes the job once the note needs none. */
  function loadAwaitingNote(noteId: string): Promise<Note | null> {
    return records.transact(async transaction => {
      const note = await records.get('note', noteId);
      if (note?.status !== 'awaiting_ai' && note?.status !== 'recording') {
        transaction.execute(DRAFT_JOB_TABLE, buildDeleteJobStatement(noteId));
      }
      return note?.status === 'awaiting_ai' ? note : null;
    });
  }

  async function runJob({ noteId, baseSections }: DraftJob): Promise<void> {
    const requested = await loadAwaitingNote(noteId);
    const visitNote =
      requested && (await getVisitNote(database, requested.visitId));
    if (
      !visitNote ||
      pollTimers.has(noteId) ||
      !services.connectivity.isOnline()
    ) {
      return;
    }
    const draft = await fetchDraft(requested, visitNote.patient);
    if (!draft || isStopped) {
      return;
    }
    await records.transact(async transaction => {
      const note = await records.get('note', noteId);
      if (
        note?.status === 'awaiting_ai' &&
        getUndraftedTranscript(note) === getUndraftedTranscript(requested)
      ) {
        transaction.save('note', applyDraft(note, draft, baseSections));
        transaction.execute(DRAFT_JOB_TABLE, buildDeleteJobStatement(noteId));
      }
    });
  }

  function reportError(error: unknown): void {
    if (!(error instanceof ApiError) && !isStopped) {
      services.crashReporter.report(error);
    }
  }

  const runJobs = createSerialTask(async () => {
    clearTimeout(retryTimer);
    const jobs = isStopped ? [] : await listDraftJobs(database);
    for (const job of jobs) {
      try {
        if (!isStopped) {
          await runJob(job);
        }
        failedNoteIds.delete(job.noteId);
      } catch (error) {
        reportError(error);
        failedNoteIds.add(job.noteId);
      }
      changes.emit();
    }
    if (jobs.length > 0 && !isStopped) {
      retryTimer = setTimeout(run, RETRY_DELAY_MS);
    }
  });

  function run(): Promise<void> {
    return runJobs().catch(reportError);
  }

  return {
    run,
    isRetrying: noteId => failedNoteIds.has(noteId),
    subscribe: changes.subscribe,
    start() {
      // Running after a pull, not on reconnection, lets the draft see typing from another phone.
      subscriptions = [
        sync.onSynced(run),
        database.subscribe([DRAFT_JOB_TABLE], run),
      ];
      retryTimer = setTimeout(run, RETRY_DELAY_MS);
      recovery = recoverSegments(context).catch(reportError);
    },
    // A request in flight is abandoned: its job stays in the database.
    async stop() {
      isStopped = true;
      subscriptions.forEach(unsubscribe => unsubscribe());
      [retryTimer, ...pollTimers.values()].forEach(timer =>
        clearTimeout(timer),
      );
      await recovery;
    },
  };
}
