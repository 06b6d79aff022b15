import { formatCount } from './plural';

const REVIEW_REASONS = {
  gap: 'Gap in GPS signal',
  mocked: 'Simulated location',
  approximate: 'Approximate location',
  no_location: 'No location recorded',
};

export const mileage = {
  purposes: { visit: 'Patient visit', notSeen: 'Patient visit (not seen)' },
  untitledTrip: 'Drive',
  statuses: {
    verified: 'GPS-verified',
    manual: 'Manual',
    needs_review: 'Needs review',
  },
  categories: {
    business: 'Business',
    commute: 'Commute',
    personal: 'Personal',
  },
  formatReviewReasons: (reasons: (keyof typeof REVIEW_REASONS)[]) =>
    reasons.map(reason => REVIEW_REASONS[reason]).join(', ') ||
    REVIEW_REASONS.no_location,
  summary: {
    deduction: 'Estimated deduction',
    setRate: 'Set rate',
    noRate: 'No rate yet',
    yearToDate: 'Year to date',
    formatYearTotal: (year: number) => `All of ${year}`,
    formatExcluded: (distance: string) =>
      `${distance} of commute and personal driving isn’t deducted.`,
  },
  chart: {
    titles: { mi: 'Miles by month', km: 'Kilometers by month' },
    formatNoRate: (year: number) => `No rate for ${year}`,
  },
  formatTripCount: (count: number) => formatCount(count, 'trip'),
  formatMonthTrips: (count: number, month: string) =>
    `${formatCount(count, 'trip')} in ${month}`,
  formatVerifiedCount: (count: number) => `${count} GPS-verified`,
  formatReviewCount: (count: number) => `${count} to review`,
  empty: {
    formatTitle: (month: string) => `No trips in ${month}`,
    message: 'Drives to your visits appear here on their own.',
  },
  trip: {
    add: 'Add trip',
    edit: 'Edit trip',
    save: 'Save trip',
    saved: 'Trip saved',
    remove: 'Delete trip',
    removed: 'Trip deleted',
    mode: 'How to log it',
    modes: { typed: 'Type it in', tracked: 'Track it now' },
    date: 'Date',
    distance: 'Distance',
    reason: 'Reason',
    reasonHelp: 'Required. It appears in your export.',
    editReasonHelp:
      'Required when you change the distance. It appears in your export.',
    reasons: ['Location was off', 'No signal', 'Detour'],
    typedReasons: ['Not tracked', 'Odometer', 'Map distance'],
    purpose: 'Purpose',
    purposeHelp: 'It appears in your export, so leave out patient names.',
    purposeSuggestions: ['Office', 'Pharmacy', 'Supplies', 'Home'],
    city: 'Destination city',
    zip: 'ZIP',
    category: 'Category',
    excludedHelp: 'Left out of the deduction.',
    formatMeasured: (distance: string) =>
      `GPS measured ${distance}. Edited trips are marked Manual.`,
    reviewMessage:
      'Correct the distance or keep it, and add a reason to settle it.',
  },
  drive: {
    title: 'Tracking a drive',
    start: 'Start tracking',
    finish: 'End drive',
    open: 'Open the drive',
    visitIsRunning: 'Finish your visit before tracking another drive.',
    formatLogged: (distance: string) => `${distance} trip logged`,
    endedTitle: 'No drive is being tracked',
    endedMessage: 'Finished drives are in Mileage.',
    problemMessage: 'You can type the distance when you end the drive.',
  },
  errors: {
    distanceRequired: 'Enter the distance.',
    distanceNotNumber: 'Enter a number, such as 12.5.',
    distanceNegative: 'A distance can’t be negative.',
    distanceZero: 'Enter a distance above 0.',
    distanceDecimals: 'Use at most two decimals and no thousands separator.',
    formatDistanceTooLarge: (limit: string) =>
      `That’s over ${limit}. Check the decimal point.`,
    reasonRequired: 'Add a reason for manual miles.',
    purposeRequired: 'Say what the drive was for.',
    zipInvalid: 'Enter 5 digits.',
    rateRequired: 'Enter the rate in cents per mile.',
    rateNotNumber: 'Enter a number, such as 72.5.',
    rateNegative: 'A rate can’t be negative.',
    rateInDollars: 'Enter cents, not dollars: 70 for $0.70.',
    rateDecimals: 'Use at most one decimal, such as 72.5.',
    formatRateTooLarge: (limit: number) =>
      `That’s over ${limit}¢ a mile. Check the decimal point.`,
  },
  rates: {
    title: 'Mileage rate',
    screenTitle: 'Mileage rates',
    notSet: 'Not set',
    year: 'Year',
    unit: '¢ per mile',
    formatCents: (cents: number) => `${cents}¢`,
    formatPerMile: (cents: number) => `${cents}¢ per mile`,
    formatLabel: (year: number) => `Rate for ${year}`,
    formatChange: (cents: number, date: string) =>
      `Then ${cents}¢ from ${date}`,
    help: 'Use the standard rate for that year, or your own.',
    hasChange: 'The rate changes during the year',
    changeDate: 'From',
    changedRate: 'New rate',
    save: 'Save rate',
    explanation:
      'Each year has its own rate, and none carries over. Deductions are estimates, not tax advice.',
    firstDrive: 'First drive is a commute',
    firstDriveHelp:
      'From now on, each day’s first drive is left out of the deduction.',
  },
  export: {
    action: 'Export',
    title: 'Export mileage',
    period: 'Period',
    custom: 'Dates',
    firstDate: 'From',
    lastDate: 'To',
    pdf: 'PDF',
    pdfHelp: 'A printable report',
    csv: 'CSV',
    csvHelp: 'One row per trip',
    formatSubmit: (format: string) => `Export ${format}`,
    noTrips: 'There are no trips in this period.',
    formatUnrated: (count: number) =>
      `${formatCount(
        count,
        'business trip',
      )} without a rate: no amount is included for ${
        count === 1 ? 'it' : 'them'
      }.`,
    formatNeedsReview: (count: number) =>
      `${formatCount(count, 'trip needs', 'trips need')} review.`,
    privacy: 'Patient names and street addresses are left out.',
    billing: 'Payer and billing codes are included.',
  },
  report: {
    title: 'Mileage log',
    patient: '[patient]',
    address: '[address]',
    total: 'Total',
    trips: 'Trips',
    distance: 'Total distance',
    businessDistance: 'Business distance',
    byMonth: 'By month',
    month: 'Month',
    formatMeasured: (distance: string) => `GPS measured ${distance}`,
    columns: {
      date: 'Date',
      destination: 'Destination',
      purpose: 'Purpose',
      category: 'Category',
      miles: 'Miles',
      kilometers: 'Kilometers',
      rate: 'Rate (USD per mile)',
      shortRate: 'Rate',
      amount: 'Amount (USD)',
      shortAmount: 'Amount',
      measurement: 'How measured',
      measuredMiles: 'GPS miles',
      reason: 'Reason',
      payer: 'Payer',
      cptCodes: 'CPT codes',
      icdCodes: 'ICD-10 codes',
    },
    footnote:
      'Each amount is the trip’s miles times the rate on its date, rounded to the cent; totals add those amounts. Commute and personal trips have no amount. This is an estimate, not tax advice.',
  },
};
