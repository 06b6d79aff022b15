import { CommonActions } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { QueryView, ScreenLayout } from '../../components';
import { useCurrentDate } from '../../hooks/useCurrentTime';
import { useSubscriptionGate } from '../../hooks/useSubscriptionGate';
import { useAppNavigation, useRouteParams } from '../../navigation/routes';
import DayMap from './map/DayMap';
import DayList from './today/DayList';
import TodayHeader, { type DayViewKind } from './today/TodayHeader';
import { useDay } from './today/useDay';
import WeekStrip from './today/WeekStrip';

export default function TodayScreen() {
  const navigation = useAppNavigation();
  const runGated = useSubscriptionGate();
  const requestedDate = useRouteParams<'Today'>()?.date;
  const currentDate = useCurrentDate();
  // Null follows the current date across midnight.
  const [chosenDate, setChosenDate] = useState<string | null>(null);
  const [viewKind, setViewKind] = useState<DayViewKind>('list');
  const date = chosenDate ?? currentDate;
  const dayQuery = useDay(date);

  // The parameter is a one-time request: it must not come back when the tab is reopened.
  useEffect(() => {
    if (requestedDate) {
      setChosenDate(requestedDate);
      navigation.dispatch(CommonActions.setParams({ date: undefined }));
    }
  }, [navigation, requestedDate]);
  useEffect(() => {
    if (chosenDate === currentDate) {
      setChosenDate(null);
    }
  }, [chosenDate, currentDate]);

  const addVisit = () =>
    runGated(() => navigation.navigate('AppointmentForm', { date }));

  return (
    <ScreenLayout>
      <TodayHeader
        date={date}
        onDateChange={setChosenDate}
        viewKind={viewKind}
        onViewKindChange={setViewKind}
        onAddVisit={addVisit}
      />
      {viewKind === 'list' && (
        <WeekStrip date={date} onChange={setChosenDate} />
      )}
      <QueryView query={dayQuery}>
        {day =>
          viewKind === 'list' ? (
            <DayList key={day.date} day={day} onAddVisit={addVisit} />
          ) : (
            <DayMap day={day} />
          )
        }
      </QueryView>
    </ScreenLayout>
  );
}
