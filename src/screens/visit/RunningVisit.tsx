import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { cancelStart } from '../../actions/visit/visitActions';
import {
  Banner,
  Button,
  ButtonRow,
  ConfirmSheet,
  Deferred,
  hideToast,
  IconButton,
  ScreenHeader,
  ScreenScroll,
} from '../../components';
import ArrivalPinOffer from '../../components/map/ArrivalPinOffer';
import LastPlanCard from '../../components/notes/LastPlanCard';
import VisitNoteCard from '../../components/notes/VisitNoteCard';
import CorrectTimesSheet from '../../components/visit/CorrectTimesSheet';
import DestinationCard from '../../components/visit/DestinationCard';
import DoubleTapGuard from '../../components/visit/DoubleTapGuard';
import LongPhaseBanner from '../../components/visit/LongPhaseBanner';
import ManualMilesSheet from '../../components/visit/ManualMilesSheet';
import NotSeenSheet from '../../components/visit/NotSeenSheet';
import PhaseSelector from '../../components/visit/PhaseSelector';
import TrackingBanner from '../../components/visit/TrackingBanner';
import VisitActionBar from '../../components/visit/VisitActionBar';
import VisitTimerCard from '../../components/visit/VisitTimerCard';
import { TEXT } from '../../constant/text';
import type { VisitDetail } from '../../database/visitRepository';
import { formatPatientName } from '../../domain/names';
import { getPreviousPhase, type TimedPhase } from '../../domain/phases';
import { useRecording } from '../../hooks/useRecording';
import { useSession, useSetting } from '../../hooks/useSession';
import { useSheets } from '../../hooks/useSheets';
import { useVisitNote } from '../../hooks/useVisitNote';
import { useAppNavigation } from '../../navigation/routes';
import { formatTime } from '../../utils/format';
import { usePhaseActions } from './usePhaseActions';

type SheetName = 'miles' | 'times' | 'notSeen' | 'cancelStart';

interface RunningVisitProps {
  detail: VisitDetail;
  phase: TimedPhase;
}

export default function RunningVisit({ detail, phase }: RunningVisitProps) {
  const { visit, appointment, patient } = detail;
  const session = useSession();
  const navigation = useAppNavigation();
  const units = useSetting('units');
  const note = useVisitNote(visit.id).data?.note;
  const problem = useRecording(recording => recording?.problem);
  const { advancePhase, undoPhase } = usePhaseActions(visit.id, phase);
  const { showSheet, getSheetProps } = useSheets<SheetName>();
  const patientName = formatPatientName(patient);
  const previousPhase = getPreviousPhase(visit);
  const isNoteSigned = note?.status === 'signed';

  const renderAction = (label: string, onPress: () => void) => (
    <Button variant="outline" size="small" label={label} onPress={onPress} />
  );

  return (
    <>
      <ScreenHeader
        backKind="minimize"
        title={patientName}
        subtitle={`${TEXT.common.visitTypes[appointment.type]} · ${formatTime(
          appointment.start,
        )}`}
        trailing={
          <IconButton
            icon={ClipboardList}
            label={TEXT.visit.openChart}
            onPress={() =>
              navigation.navigate('PatientChart', { patientId: patient.id })
            }
          />
        }
      />
      <ScreenScroll>
        {problem && visit.manualMiles === null && (
          <TrackingBanner
            problem={problem}
            message={TEXT.visit.timerStillRuns}
            onEnterMiles={() => showSheet('miles')}
          />
        )}
        <LongPhaseBanner visit={visit} onCorrect={() => showSheet('times')} />
        <VisitTimerCard visit={visit} phase={phase} appointment={appointment} />
        <DoubleTapGuard contentKey={phase}>
          <PhaseSelector visit={visit} onAdvance={advancePhase} />
        </DoubleTapGuard>
        {phase === 'traveling' && (
          <DestinationCard patient={patient} appointment={appointment} />
        )}
        {patient.precautions !== '' && (
          <Banner
            tone="warning"
            icon={ShieldAlert}
            title={TEXT.visit.precautions}
            message={patient.precautions}
          />
        )}
        <LastPlanCard patientId={patient.id} excludedVisitId={visit.id} />
        {(phase !== 'traveling' || note) && (
          <VisitNoteCard visitId={visit.id} />
        )}
        {phase === 'on_site' && <ArrivalPinOffer patient={patient} />}
        <Deferred>
          <ButtonRow>
            {!isNoteSigned &&
              renderAction(TEXT.visit.notSeen.action, () =>
                showSheet('notSeen'),
              )}
            {renderAction(TEXT.visit.correction.action, () =>
              showSheet('times'),
            )}
            {visit.hasTravel &&
              renderAction(TEXT.visit.editMiles[units], () =>
                showSheet('miles'),
              )}
            {previousPhase
              ? renderAction(
                  TEXT.visit.formatBackTo(TEXT.visit.phases[previousPhase]),
                  () => undoPhase(phase),
                )
              : !note &&
                renderAction(TEXT.visit.cancelStart.action, () =>
                  showSheet('cancelStart'),
                )}
          </ButtonRow>
        </Deferred>
      </ScreenScroll>
      <VisitActionBar
        phase={phase}
        isNoteSigned={isNoteSigned}
        onAdvance={advancePhase}
        onOpenNote={() => {
          hideToast();
          navigation.navigate(isNoteSigned ? 'Note' : 'Recorder', {
            visitId: visit.id,
          });
        }}
      />
      <ManualMilesSheet
        visit={visit}
        patientName={patientName}
        {...getSheetProps('miles')}
      />
      <CorrectTimesSheet visit={visit} {...getSheetProps('times')} />
      <NotSeenSheet visit={visit} {...getSheetProps('notSeen')} />
      <ConfirmSheet
        {...getSheetProps('cancelStart')}
        icon={Undo2}
        title={TEXT.visit.cancelStart.title}
        message={
          visit.earlierAttempts.length > 0
            ? TEXT.visit.cancelStart.laterAttemptMessage
            : TEXT.visit.cancelStart.message
        }
        confirmLabel={TEXT.visit.cancelStart.confirm}
        cancelLabel={TEXT.visit.cancelStart.cancel}
        onConfirm={async () => {
          if (await cancelStart(session, visit)) {
            navigation.goBack();
          }
        }}
      />
    </>
  );
}
