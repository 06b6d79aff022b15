import moment from 'moment';
import { View } from 'react-native';
import {
  AppointmentStatusBadge,
  AppText,
  ListRow,
  NoteStatusBadge,
} from '../../../components';
import { TEXT } from '../../../constant/text';
import type { ChartVisit } from '../../../database/chartRepository';
import type { Member } from '../../../domain/records';
import { useRenderTime } from '../../../hooks/useCurrentTime';
import { useSession } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/routes';
import { formatTime } from '../../../utils/format';
import {
  COMPACT_FONT_SCALE,
  createStyles,
  radius,
  spacing,
} from '../../../utils/theme';

const MAX_EXCERPT_LENGTH = 44;

interface ChartVisitRowProps {
  visit: ChartVisit;
  members: Member[];
}

function shortenText(text: string): string {
  const line = text.replace(/\s+/g, ' ').trim();
  // Cuts between words, so that no number is shown in part.
  return line.length > MAX_EXCERPT_LENGTH
    ? `${line.slice(0, MAX_EXCERPT_LENGTH + 1).replace(/ \S*$/, '')}…`
    : line;
}

function describeVisit(visit: ChartVisit, currentTimeMs: number): string {
  const { appointment, note } = visit;
  const start = moment(appointment.start);
  const excerpt = shortenText(note?.assessment || note?.subjective || '');
  if (excerpt) {
    return excerpt;
  }
  if (!note && !['scheduled', 'in_progress'].includes(appointment.status)) {
    return TEXT.patients.chart.noNote;
  }
  const day = start.isSame(currentTimeMs, 'day')
    ? TEXT.common.today
    : start.format('ddd');
  return `${day}, ${formatTime(start)}`;
}

function DateCaption({ text }: { text: string }) {
  return (
    <AppText
      variant="captionSmall"
      weight="medium"
      color="textSecondary"
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
    >
      {text}
    </AppText>
  );
}

export default function ChartVisitRow({ visit, members }: ChartVisitRowProps) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { userId } = useSession();
  const currentTimeMs = useRenderTime();
  const { appointment, visitId, phase, clinicianId, note } = visit;
  const start = moment(appointment.start);
  const isOwn = clinicianId === userId;
  const canOpen = isOwn
    ? !!visitId || appointment.status === 'scheduled'
    : !!note;

  function openVisit() {
    if (!visitId) {
      navigation.navigate('AppointmentForm', { appointmentId: appointment.id });
    } else {
      navigation.navigate(isOwn && phase !== 'done' ? 'Visit' : 'Note', {
        visitId,
      });
    }
  }

  const details = [
    !isOwn && members.find(each => each.userId === clinicianId)?.displayName,
    visit.addendumCount > 0 &&
      TEXT.patients.chart.formatAddendumCount(visit.addendumCount),
  ].filter(Boolean);
  return (
    <ListRow
      leading={
        <View style={styles.date}>
          <DateCaption text={start.format('MMM')} />
          <AppText
            variant="headline"
            isTabular
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {start.date()}
          </AppText>
          {!start.isSame(currentTimeMs, 'year') && (
            <DateCaption text={start.format('YYYY')} />
          )}
        </View>
      }
      title={TEXT.common.visitTypes[appointment.type]}
      subtitle={[describeVisit(visit, currentTimeMs), details.join(' · ')]
        .filter(Boolean)
        .join('\n')}
      trailing={
        note ? (
          <NoteStatusBadge status={note.status} />
        ) : (
          <AppointmentStatusBadge status={appointment.status} />
        )
      }
      hasChevron={canOpen}
      onPress={canOpen ? openVisit : undefined}
    />
  );
}

const useStyles = createStyles(colors => ({
  date: {
    minWidth: 44,
    minHeight: 44,
    padding: spacing.xxs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.surfaceMuted,
  },
}));
