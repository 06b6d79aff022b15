import Check from 'lucide-react-native/icons/check';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import RouteOff from 'lucide-react-native/icons/route-off';
import moment from 'moment';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  acceptOptimizedDay,
  fetchOptimizedDay,
} from '../../actions/schedule/routeActions';
import {
  ActionBar,
  Button,
  ButtonRow,
  EmptyState,
  ListSkeleton,
  QueryView,
  ScreenHeader,
  ScreenLayout,
  ScreenScroll,
  showToast,
} from '../../components';
import { TEXT } from '../../constant/text';
import type { OptimizePreview } from '../../domain/optimizePreview';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation, useRouteParams } from '../../navigation/routes';
import { spacing } from '../../utils/theme';
import PreviewWarnings from './optimize/PreviewWarnings';
import RouteComparison from './optimize/RouteComparison';
import SavingsCard from './optimize/SavingsCard';
import { useUndoToast } from './useUndoToast';

const text = TEXT.schedule.optimize;

interface AttemptProps {
  date: string;
  onRetry(): void;
}

function Preview({
  date,
  onRetry,
  preview,
}: AttemptProps & { preview: OptimizePreview }) {
  const session = useSession();
  const navigation = useAppNavigation();
  const showUndoToast = useUndoToast();
  const [acceptOrder, isAccepting] = useAsyncAction(async () => {
    const update = await acceptOptimizedDay(session, date, preview);
    if (update) {
      session.services.haptics.trigger('notificationSuccess');
      showUndoToast(update, text.accepted);
      navigation.goBack();
    } else {
      showToast({ message: text.outdated, isError: true });
      onRetry();
    }
  });
  return (
    <>
      <ScreenScroll>
        <SavingsCard preview={preview} />
        <RouteComparison preview={preview} />
        <PreviewWarnings preview={preview} date={date} />
      </ScreenScroll>
      <ActionBar>
        {preview.benefit === 'none' ? (
          <Button label={TEXT.common.done} onPress={navigation.goBack} />
        ) : (
          <ButtonRow>
            <Button
              label={TEXT.common.cancel}
              variant="secondary"
              isFlexible
              onPress={navigation.goBack}
            />
            <Button
              label={text.accept}
              icon={Check}
              isFlexible
              isLoading={isAccepting}
              onPress={acceptOrder}
            />
          </ButtonRow>
        )}
      </ActionBar>
    </>
  );
}

function Attempt({ date, onRetry }: AttemptProps) {
  const session = useSession();
  const navigation = useAppNavigation();
  const loadOutcome = useCallback(
    () => fetchOptimizedDay(session, date),
    [session, date],
  );
  const query = useLocalQuery([], loadOutcome);
  const skeleton = (
    <>
      <View style={styles.loadingCard}>
        <SavingsCard preview={null} />
      </View>
      <ListSkeleton />
    </>
  );
  return (
    <QueryView query={query} skeleton={skeleton}>
      {outcome => {
        if (outcome.status === 'ready') {
          return (
            <Preview date={date} onRetry={onRetry} preview={outcome.preview} />
          );
        }
        const canRetry = outcome.status === 'noAnswer';
        return (
          <>
            <EmptyState
              icon={RouteOff}
              tone={canRetry ? 'danger' : 'primary'}
              {...text.failures[outcome.status]}
            />
            <ActionBar>
              {canRetry && (
                <Button
                  label={TEXT.common.tryAgain}
                  icon={RotateCw}
                  onPress={onRetry}
                />
              )}
              <Button
                label={text.keepOrder}
                variant={canRetry ? 'text' : 'primary'}
                onPress={navigation.goBack}
              />
            </ActionBar>
          </>
        );
      }}
    </QueryView>
  );
}

export default function OptimizeScreen() {
  const { date } = useRouteParams<'Optimize'>();
  const [attemptCount, setAttemptCount] = useState(1);
  return (
    <ScreenLayout>
      <ScreenHeader
        title={text.title}
        subtitle={moment(date).format('dddd, MMM D')}
        backKind="close"
      />
      <Attempt
        key={attemptCount}
        date={date}
        onRetry={() => setAttemptCount(count => count + 1)}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  loadingCard: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
});
