import { Mutex } from 'async-mutex';
import {
  getTrack,
  insertTrackPoint,
  listTrackPoints,
  type Track,
} from '../../database/trackRepository';
import type { Coordinate } from '../../domain/distance';
import {
  addTrackPoint,
  createOdometer,
  MAX_ACCURACY_METERS,
  measureTrack,
  type Measurement,
  type Odometer,
  type TrackPoint,
} from '../../domain/track';
import type { SessionContext } from '../../session/types';
import { createEmitter, type Unsubscribe } from '../../utils/emitter';

const MAX_PRECISE_ATTEMPTS = 5;
const MAX_PRECISE_AGE_MS = 30_000;

export type TrackingProblem = 'denied' | 'approximate' | 'unavailable';

export interface Recording {
  track: Track;
  odometer: Odometer;
  problem: TrackingProblem | null;
}

function isPreciseFix(point: TrackPoint, currentTimeMs: number): boolean {
  return (
    point.accuracyM >= 0 &&
    point.accuracyM <= MAX_ACCURACY_METERS &&
    currentTimeMs - point.timeMs <= MAX_PRECISE_AGE_MS
  );
}

/**
 * Records the stored track while it is running: a visit's during its traveling phase, or a drive
 * without a visit. It follows the database, so it resumes after an app kill.
 */
export function createTracker(context: SessionContext) {
  const { database, records, services } = context;
  const { appState, clock, crashReporter, location } = services;
  const mutex = new Mutex();
  const changes = createEmitter();
  let recording: Recording | null = null;
  let isWatching = false;
  let isStopped = false;
  let lastWrite: Promise<void> = Promise.resolve();
  let subscriptions: Unsubscribe[] = [];

  function setRecording(nextRecording: Recording | null) {
    recording = nextRecording;
    changes.emit();
  }

  function setProblem(problem: TrackingProblem | null) {
    if (recording && recording.problem !== problem) {
      const isInterrupted = recording.odometer.isInterrupted || !!problem;
      const odometer = { ...recording.odometer, isInterrupted };
      setRecording({ ...recording, odometer, problem });
    }
  }

  function handleFix(point: TrackPoint) {
    if (recording) {
      const { track } = recording;
      const odometer = addTrackPoint(recording.odometer, point);
      const problem = odometer.isApproximate ? 'approximate' : null;
      setRecording({ track, odometer, problem });
      lastWrite = insertTrackPoint(database, track.id, point).catch(
        crashReporter.report,
      );
    }
  }

  function stopWatch() {
    location.stopWatch();
    isWatching = false;
  }

  function readAccess(canPrompt: boolean) {
    return canPrompt ? location.requestAccess() : location.getAccess();
  }

  async function startWatch(canPrompt: boolean) {
    stopWatch();
    const access = await readAccess(canPrompt);
    setProblem(access === 'precise' ? null : access);
    if (access === 'precise' && !isStopped) {
      try {
        await location.startWatch({ onFix: handleFix, onError: setProblem });
        isWatching = true;
      } catch (error) {
        crashReporter.report(error);
        setProblem('unavailable');
      }
    }
  }

  async function findRunningTrack(): Promise<Track | null> {
    const track = await getTrack(database);
    const visit = track?.isVisit ? await records.get('visit', track.id) : null;
    // A track whose visit was purged continues as a drive, so that its miles are kept.
    return track && (!visit || visit.phase === 'traveling')
      ? { ...track, isVisit: visit !== null }
      : null;
  }

  async function loadRecording(track: Track): Promise<Recording> {
    await lastWrite;
    const points = await listTrackPoints(database, track.id);
    const odometer = points.reduce(
      addTrackPoint,
      createOdometer(Date.parse(track.startedAt)),
    );
    return {
      track,
      odometer: { ...odometer, isInterrupted: true },
      problem: null,
    };
  }

  /** Starts or stops recording to match the database. `retry` also restarts a failed watch. */
  function reconcile(mode: 'follow' | 'retry' | 'prompt'): Promise<void> {
    return mutex.runExclusive(async () => {
      if (isStopped) {
        return;
      }
      const track = await findRunningTrack();
      const isSameTrack =
        JSON.stringify(track) === JSON.stringify(recording?.track ?? null);
      if (!isSameTrack) {
        stopWatch();
        setRecording(track && (await loadRecording(track)));
      }
      const shouldStart =
        mode === 'follow'
          ? !isSameTrack
          : !isWatching || recording?.problem !== null;
      // Android refuses to start a location service from the background.
      if (recording && shouldStart && appState.getStatus() !== 'background') {
        await startWatch(mode === 'prompt');
      }
    });
  }

  /** A one-shot request would end a running watch on iOS, so the watch's last fix is used. */
  async function readPosition(isPrecise: boolean): Promise<TrackPoint | null> {
    // The first fixes after a cold start are often cached or coarse.
    for (let attempt = 0; attempt < MAX_PRECISE_ATTEMPTS; attempt += 1) {
      if (recording) {
        const { lastPoint, isInterrupted } = recording.odometer;
        return isInterrupted ? null : lastPoint;
      }
      const point = await location.getCurrentFix({ isPrecise });
      if (!point || !isPrecise || isPreciseFix(point, clock.getTime())) {
        return point;
      }
    }
    return null;
  }

  return {
    start() {
      const scheduleReconcile = (mode: 'follow' | 'retry') =>
        reconcile(mode).catch(crashReporter.report);
      subscriptions = [
        database.subscribe(['tracks', 'visits'], () =>
          scheduleReconcile('follow'),
        ),
        appState.subscribe(
          status => status === 'active' && scheduleReconcile('retry'),
        ),
      ];
      scheduleReconcile('follow');
    },

    async stop() {
      isStopped = true;
      subscriptions.forEach(unsubscribe => unsubscribe());
      await mutex.runExclusive(stopWatch);
      await lastWrite;
    },

    subscribe: changes.subscribe,
    getRecording: () => recording,

    /** Asks for permission, and resolves once the watch runs or has been refused. */
    requestTracking: () => reconcile('prompt'),

    /** The track's result up to now. One that this phone is not recording has no location. */
    async measure(trackId: string): Promise<Measurement> {
      await reconcile('follow');
      if (recording?.track.id !== trackId) {
        return { distanceMeters: 0, reviewReasons: ['no_location'] };
      }
      const isApproximate = recording.problem === 'approximate';
      return measureTrack(
        { ...recording.odometer, isApproximate },
        clock.getTime(),
      );
    },

    /**
     * Null without permission or a fix. Pass `canPrompt` only after a user's tap. `isPrecise`
     * accepts only a fresh fix within MAX_ACCURACY_METERS.
     */
    async getCurrentPosition({
      canPrompt = false,
      isPrecise = false,
    } = {}): Promise<Coordinate | null> {
      const access = await readAccess(canPrompt);
      const point = access === 'denied' ? null : await readPosition(isPrecise);
      return point && { lat: point.lat, lng: point.lng };
    },
  };
}
