import { formatCount } from './plural';

export const schedule = {
  newVisit: 'New visit',
  startRoute: 'Start route',
  view: { label: 'View', list: 'List', map: 'Map' },
  goToDate: 'Go to date',
  formatDateButton: (date: string) => `${date}, choose a date`,
  formatDayWithVisits: (date: string) => `${date}, has visits`,
  empty: {
    today: 'No visits today — add one.',
    otherDay: 'No visits this day — add one.',
    message: 'Your route and drive times appear here as you add visits.',
  },
  summary: {
    formatVisits: (count: number) => (count === 1 ? 'Visit' : 'Visits'),
    visitsDone: 'Visits done',
    formatDoneCount: (done: number, total: number) => `${done} of ${total}`,
    driving: 'Driving',
    drivingLeft: 'Driving left',
    distance: 'Distance',
    driven: 'Driven',
    unknown: '–',
  },
  formatVisitsLeft: (count: number) => `${formatCount(count, 'visit')} left`,
  next: 'Next',
  fixedTime: 'Fixed time',
  noAddress: 'No address',
  notOnMap: 'Not on the map',
  nearby: 'Same area',
  legSources: {
    estimate: 'Drive times are estimates, with typical traffic.',
    valhalla: 'Drive times follow the roads, with typical traffic.',
    mixed: 'Drive times use typical traffic. Some are estimates.',
  },
  legsOffline: 'Drive times update when you’re back online.',
  conflicts: {
    late: (duration: string) => `The drive makes you ${duration} late`,
    overlap: (duration: string) => `Overlaps the visit before by ${duration}`,
  },
  sheet: {
    formatFromPrevious: (drive: string) => `${drive} from the previous stop`,
    formatFromPosition: (drive: string) => `${drive} from your location`,
    openChart: 'Open chart',
    edit: 'Edit visit',
    startOnSite: 'I’m already here',
    markMissed: 'Mark as missed',
    cancel: 'Cancel visit',
    restore: 'Put back on the schedule',
    scheduleAgain: 'Schedule another visit',
    start: 'Start visit',
    openVisit: 'Open visit',
    openNote: 'Open note',
  },
  toasts: {
    formatSaved: (count: number, isOnline: boolean) =>
      `${count === 1 ? 'Visit' : formatCount(count, 'visit')} saved${
        isOnline ? '' : ' on this phone'
      }`,
    formatUpdated: (count: number) =>
      `${count === 1 ? 'Visit' : formatCount(count, 'visit')} updated`,
    formatCancelled: (count: number) =>
      `${count === 1 ? 'Visit' : formatCount(count, 'visit')} cancelled`,
    missed: 'Marked as missed',
    restored: 'Back on the schedule',
    unchanged:
      'This visit has already started or changed, so it stays as it is.',
  },
  series: {
    editTitle: 'Change a repeating visit',
    cancelTitle: 'Cancel a repeating visit',
    single: 'This visit only',
    following: 'This and following visits',
    formatFollowing: (count: number, lastDate: string) =>
      `${formatCount(count, 'visit')}, through ${lastDate}`,
    formatWeekdayMove: (weekday: string) =>
      `The new day applies to ${weekday} visits only.`,
  },
  form: {
    editTitle: 'Edit visit',
    patientRequired: 'Choose a patient.',
    date: 'Date',
    startTime: 'Start time',
    hour: 'Hour',
    minute: 'Minute',
    meridiem: 'AM or PM',
    duration: 'Expected duration',
    formatDurationRange: (minimum: number, maximum: number) =>
      `${minimum} to ${maximum} minutes`,
    formatMinutes: (minutes: number) => `${minutes} min`,
    shorten: 'Shorter',
    lengthen: 'Longer',
    fixedTimeHelp: 'Optimize won’t move this visit',
    repeat: 'Repeat weekly',
    repeatHelp: 'Schedule a whole plan of care',
    weekdaysRequired: 'Choose at least one day.',
    weekCount: 'For how long',
    formatWeeks: (count: number) => formatCount(count, 'week'),
    fewerWeeks: 'Fewer weeks',
    moreWeeks: 'More weeks',
    formatSeries: (count: number, firstDate: string, lastDate: string) =>
      count === 1
        ? `1 visit, on ${firstDate}`
        : `${count} visits, ${firstDate} to ${lastDate}`,
    formatOverlap: (name: string, time: string) =>
      `Overlaps your ${time} visit with ${name}.`,
    type: 'Visit type',
    notes: 'Notes',
    notesPlaceholder: 'Gate code, parking, who will be home',
    formatSave: (count: number) =>
      count > 1 ? `Save ${count} visits` : 'Save visit',
    missingTitle: 'Visit not found',
    missingMessage: 'This visit is no longer on this phone.',
  },
  optimize: {
    title: 'Optimize my day',
    needsConnection: 'Optimize my day needs a connection.',
    loading: 'Finding the best order',
    savings: 'With this order you save',
    onTime: 'This order cuts your lateness by',
    formatExtraDriving: (duration: string) => `It adds ${duration} of driving.`,
    alreadyBest: 'Your order is already the best',
    unlocatedLast: 'The other visits are in the best order',
    origins: {
      position: 'From your location',
      currentVisit: 'From your current visit',
      firstStop: 'From your first stop',
    },
    sources: {
      estimate: 'estimated with typical traffic',
      valhalla: 'by road with typical traffic',
      mixed: 'partly estimated, with typical traffic',
    },
    current: 'Current',
    proposed: 'Proposed',
    fixedNote:
      'Visits with a fixed time stay in place. The others follow one another with no break.',
    formatPlacedLast: (name: string) => `${name} is placed last`,
    formatOffRoute: (name: string) => `${name} isn’t part of the route`,
    unlocated: 'We couldn’t find this address on the map.',
    formatLate: (name: string, duration: string) =>
      `You’d reach ${name} ${duration} late`,
    lateMessage: 'No order reaches every fixed visit on time.',
    pastMidnight: {
      title: 'This day runs past midnight',
      message: 'Visits that start after midnight move to the next day.',
    },
    accept: 'Accept',
    accepted: 'Day reordered',
    keepOrder: 'Keep current order',
    failures: {
      tooFew: {
        title: 'Nothing to reorder',
        message:
          'Optimize needs two or more visits that are on the map and haven’t started.',
      },
      tooMany: {
        title: 'Too many visits to optimize',
        message: 'Optimize handles up to 25 visits in a day.',
      },
      noAnswer: {
        title: 'Couldn’t plan your route',
        message:
          'We didn’t get an answer in time. Your visits are still in their current order.',
      },
    },
    outdated: 'Your day changed, so here is a new plan.',
  },
};
