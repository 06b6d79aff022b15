import Check from 'lucide-react-native/icons/check';
import FileText from 'lucide-react-native/icons/file-text';
import Route from 'lucide-react-native/icons/route';
import UserX from 'lucide-react-native/icons/user-x';
import { useEffect, useState } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { getVisitTripId } from '../../actions/visit/visitTrip';
import {
  AppText,
  Button,
  ButtonRow,
  IconCircle,
  ListGroup,
  ListRow,
  NoteStatusBadge,
  ScreenHeader,
  ScreenScroll,
} from '../../components';
import FadeIn from '../../components/FadeIn';
import EditTripSheet from '../../components/mileage/EditTripSheet';
import TripStatusBadge from '../../components/mileage/TripStatusBadge';
import CorrectTimesSheet from '../../components/visit/CorrectTimesSheet';
import LongPhaseBanner from '../../components/visit/LongPhaseBanner';
import PhaseTimesCard from '../../components/visit/PhaseTimesCard';
import { TEXT } from '../../constant/text';
import type { VisitDetail } from '../../database/visitRepository';
import { formatPatientName } from '../../domain/names';
import { getStartMs, getTotalSeconds } from '../../domain/phases';
import { getPin } from '../../domain/pins';
import { formatMiles, getTripStatus } from '../../domain/trips';
import type { VisitAttempt } from '../../domain/visitAttempts';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRecord } from '../../hooks/useLocalQuery';
import { useReduceMotion } from '../../hooks/useReduceMotion';
import { useSession, useSetting } from '../../hooks/useSession';
import { useSheets } from '../../hooks/useSheets';
import { useStartVisit } from '../../hooks/useStartVisit';
import { useVisitNote } from '../../hooks/useVisitNote';
import { useAppNavigation } from '../../navigation/routes';
import { formatShortDate, formatTime } from '../../utils/format';
import { spacing } from '../../utils/theme';
import NextStopBar from './NextStopBar';

const CHECK_ANIMATION_MS = 240;
const NO_BREAK_SPACE = '\u00A0';
const LABELS = TEXT.visit.summary;

interface VisitSummaryProps {
  detail: VisitDetail;
  hasJustEnded: boolean;
}

function formatTimeRange(attempt: VisitAttempt): string | null {
  const startMs = getStartMs(attempt);
  return startMs === null
    ? null
    : LABELS.formatTimeRange(
        formatTime(startMs),
        formatTime(startMs + getTotalSeconds(attempt) * 1000),
      ).replace(/ /g, NO_BREAK_SPACE);
}

function SummaryHeading({ detail, hasJustEnded }: VisitSummaryProps) {
  const { visit, appointment, patient } = detail;
  const isAnimated = !useReduceMotion() && hasJustEnded;
  const [scale] = useState(() => new Animated.Value(isAnimated ? 0.4 : 1));
  useEffect(() => {
    Animated.timing(scale, {
      toValue: 1,
      duration: CHECK_ANIMATION_MS,
      useNativeDriver: true,
    }).start();
  }, [scale]);
  const subtitle = [
    formatPatientName(patient),
    !hasJustEnded && formatShortDate(visit.date ?? appointment.start),
    formatTimeRange(visit),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <FadeIn style={styles.heading}>
      <Animated.View style={[styles.mark, { transform: [{ scale }] }]}>
        <IconCircle
          size={72}
          icon={visit.notSeenReason ? UserX : Check}
          tone={visit.notSeenReason ? 'warning' : 'success'}
        />
      </Animated.View>
      <AppText role="heading" variant="titleLarge" isCentered>
        {visit.notSeenReason ? TEXT.visit.notSeen.title : LABELS.title}
      </AppText>
      <AppText color="textSecondary" isCentered style={styles.subtitle}>
        {subtitle}
      </AppText>
      {visit.notSeenReason ? (
        <AppText isCentered>{visit.notSeenReason}</AppText>
      ) : null}
    </FadeIn>
  );
}

export default function VisitSummary(props: VisitSummaryProps) {
  const { visit, appointment, patient } = props.detail;
  const navigation = useAppNavigation();
  const units = useSetting('units');
  const isOwnVisit = useSession().userId === visit.clinicianId;
  const trip = useRecord('trip', getVisitTripId(visit)).data;
  const note = useVisitNote(visit.id).data?.note;
  const [restartVisit] = useAsyncAction(useStartVisit());
  const { showSheet, getSheetProps } = useSheets<'trip' | 'times'>();

  return (
    <>
      <ScreenHeader backKind="close" />
      <ScreenScroll>
        <SummaryHeading {...props} />
        {isOwnVisit && (
          <LongPhaseBanner visit={visit} onCorrect={() => showSheet('times')} />
        )}
        <PhaseTimesCard visit={visit} />
        <ListGroup>
          {trip && (
            <ListRow
              icon={Route}
              tone="primary"
              title={LABELS.formatTrip(formatMiles(trip.miles, units))}
              trailing={<TripStatusBadge status={getTripStatus(trip)} />}
              hasChevron
              onPress={() => showSheet('trip')}
            />
          )}
          <ListRow
            icon={FileText}
            tone="primary"
            title={TEXT.notes.soapNote}
            value={note ? undefined : TEXT.notes.notStarted}
            trailing={note && <NoteStatusBadge status={note.status} />}
            hasChevron
            onPress={() => navigation.navigate('Note', { visitId: visit.id })}
          />
          {visit.earlierAttempts.map((attempt, index) => (
            <ListRow
              key={index}
              icon={UserX}
              tone="warning"
              title={TEXT.visit.notSeen.formatAttempt(
                attempt.notSeenReason ?? '',
              )}
              subtitle={[
                attempt.date && formatShortDate(attempt.date),
                formatTimeRange(attempt),
              ]
                .filter(Boolean)
                .join(' · ')}
            />
          ))}
        </ListGroup>
        {isOwnVisit && (
          <ButtonRow>
            <Button
              variant="outline"
              size="small"
              label={TEXT.visit.correction.action}
              onPress={() => showSheet('times')}
            />
            {visit.notSeenReason && note?.status !== 'signed' ? (
              <Button
                variant="outline"
                size="small"
                label={TEXT.visit.notSeen.tryAgain}
                onPress={() => restartVisit(appointment)}
              />
            ) : null}
          </ButtonRow>
        )}
      </ScreenScroll>
      {props.hasJustEnded && <NextStopBar origin={getPin(patient)} />}
      <CorrectTimesSheet visit={visit} {...getSheetProps('times')} />
      {trip && (
        <EditTripSheet entry={{ trip, patient }} {...getSheetProps('trip')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.md },
  subtitle: { alignSelf: 'stretch' },
  mark: { marginBottom: spacing.md },
});
