import Car from 'lucide-react-native/icons/car';
import Flag from 'lucide-react-native/icons/flag';
import { finishDrive } from '../../actions/mileage/tripActions';
import {
  ActionBar,
  Button,
  EmptyState,
  ScreenHeader,
  ScreenLayout,
  ScreenScroll,
  showToast,
} from '../../components';
import DoubleTapGuard from '../../components/visit/DoubleTapGuard';
import TimerCard, {
  LiveDistanceStatistic,
  Statistic,
} from '../../components/visit/TimerCard';
import TrackingBanner from '../../components/visit/TrackingBanner';
import { TEXT } from '../../constant/text';
import { formatMiles } from '../../domain/trips';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRecording, useRunningDrive } from '../../hooks/useRecording';
import { useSession, useSetting } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/routes';
import { formatTime } from '../../utils/format';

const LABELS = TEXT.mileage.drive;

export default function DriveScreen() {
  const session = useSession();
  const navigation = useAppNavigation();
  const units = useSetting('units');
  const drive = useRunningDrive();
  const problem = useRecording(recording => recording?.problem);
  const [endDrive, isEnding] = useAsyncAction(async () => {
    const trip = await finishDrive(session);
    navigation.popTo('Tabs', { screen: 'Mileage' });
    if (trip) {
      session.services.haptics.trigger('notificationSuccess');
      showToast({
        message: LABELS.formatLogged(formatMiles(trip.miles, units)),
      });
    }
  });

  if (!drive) {
    return (
      <ScreenLayout>
        <ScreenHeader backKind="close" />
        <EmptyState
          icon={Car}
          title={LABELS.endedTitle}
          message={LABELS.endedMessage}
        />
      </ScreenLayout>
    );
  }
  const started = (
    <Statistic value={formatTime(drive.startedAt)} label={TEXT.visit.started} />
  );
  const distance = <LiveDistanceStatistic />;
  return (
    <ScreenLayout>
      <ScreenHeader
        backKind="minimize"
        title={drive.details.purpose}
        subtitle={TEXT.mileage.categories[drive.details.category]}
      />
      <ScreenScroll>
        {problem && (
          <TrackingBanner problem={problem} message={LABELS.problemMessage} />
        )}
        <TimerCard
          label={LABELS.title}
          getSeconds={timeMs => (timeMs - Date.parse(drive.startedAt)) / 1000}
          statistics={problem ? null : [distance, started]}
        />
      </ScreenScroll>
      <DoubleTapGuard contentKey={drive.id}>
        <ActionBar>
          <Button
            size="large"
            icon={Flag}
            label={LABELS.finish}
            isLoading={isEnding}
            onPress={endDrive}
          />
        </ActionBar>
      </DoubleTapGuard>
    </ScreenLayout>
  );
}
