import { formatCount } from './plural';

export const patients = {
  add: 'Add patient',
  edit: 'Edit patient',
  searchPlaceholder: 'Name, MRN, diagnosis or city',
  formatMrn: (mrn: string) => `MRN ${mrn}`,
  formatAge: (monthCount: number) =>
    monthCount < 24
      ? formatCount(monthCount, 'month')
      : formatCount(Math.floor(monthCount / 12), 'year'),
  formatMatchCount: (count: number) => formatCount(count, 'match', 'matches'),
  privateBadge: 'Private',
  filters: {
    all: 'All',
    today: 'Today',
    week: 'This week',
    deleted: 'Deleted',
  },
  empty: {
    title: 'Add your first patient.',
    message: 'Add an address too, and they’ll appear on your map.',
  },
  noMatches: {
    title: 'No matches',
    message: 'Check the spelling, or search by MRN, diagnosis or city.',
  },
  noVisits: {
    title: 'No one scheduled',
    message: 'Patients you have a visit with will be listed here.',
  },
  picker: {
    label: 'Patient',
    title: 'Choose a patient',
  },
  fields: {
    firstName: 'First name',
    lastName: 'Last name',
    dob: 'Date of birth',
    diagnosis: 'Diagnosis',
    address: 'Address',
    phone: 'Phone',
    mrn: 'MRN',
    precautions: 'Precautions',
    payer: 'Payer',
  },
  form: {
    save: 'Save patient',
    dobPlaceholder: 'MM/DD/YYYY',
    addressPlaceholder: 'Street, city, state and ZIP',
    precautionsPlaceholder: 'Fall risk, allergies, dog in the home',
    formatShare: (organizationName: string) => `Share with ${organizationName}`,
    shared: 'Visible to your whole team',
    private: 'Private: visible only to you',
    formatAdded: (name: string) => `${name} added`,
    saved: 'Changes saved',
    errors: {
      firstName: 'Enter a first name.',
      lastName: 'Enter a last name.',
      phone: 'Enter the whole number, with its area code.',
    },
    dobErrors: {
      empty: 'Enter a date of birth.',
      unreadable: 'Enter the month, day and year, like 03/04/1941.',
      impossible: 'That date doesn’t exist. The month comes first.',
      future: 'Date of birth can’t be in the future.',
      tooOld: 'That’s over 125 years ago. Check the year.',
      ambiguousYear: 'Enter all four digits of the year.',
    },
  },
  duplicate: {
    title: 'Already in your caseload?',
    message: 'These details look like an existing chart.',
    confirm: 'Save anyway',
  },
  chart: {
    call: 'Call',
    cannotCall: 'That number can’t be called from this device.',
    directions: 'Directions',
    newVisit: 'New visit',
    notEntered: 'Not entered',
    upcoming: 'Upcoming',
    history: 'Visit history',
    formatVisitCount: (count: number) => formatCount(count, 'visit'),
    formatShowAll: (count: number) => `Show all ${formatCount(count, 'visit')}`,
    noHistory: 'No visits yet',
    noHistoryHelp: 'Visits and notes will be listed here.',
    noNote: 'No note',
    formatAddendumCount: (count: number) =>
      formatCount(count, 'addendum', 'addenda'),
    missing: {
      title: 'This chart isn’t available',
      message: 'It’s no longer shared with you, or hasn’t synced yet.',
    },
  },
  sharing: {
    organizationFallback: 'your organization',
    action: 'Share with my organization',
    privateStatus: 'Only you can see this chart',
    formatTitle: (name: string) => `Share ${name}?`,
    formatMessage: (organizationName: string) =>
      `Everyone at ${organizationName} will see this chart with its visits, notes and documents. It stays with them if you leave, and can’t be made private again.`,
    confirm: 'Share patient',
    formatShared: (organizationName: string) =>
      `Shared with ${organizationName}`,
  },
  deletion: {
    action: 'Delete patient',
    formatTitle: (name: string) => `Delete ${name}?`,
    formatMessage: (visitCount: number, organizationName: string | null) =>
      [
        visitCount > 0
          ? `The chart and ${formatCount(visitCount, 'visit')} will be hidden`
          : 'The chart will be hidden',
        organizationName ? ` for everyone at ${organizationName}.` : '.',
        visitCount > 0 ? ' Mileage stays in the log.' : '',
      ].join(''),
    visitUnderWay: 'Finish your visit with this patient first.',
    formatDeleted: (name: string) => `${name} deleted`,
    formatDeletedTitle: (name: string) => `${name} was deleted`,
    deletedMessage:
      'Restore the chart to see its visits, notes and documents again.',
    restore: 'Restore patient',
  },
};
