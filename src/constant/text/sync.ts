import { formatCount } from './plural';

const formatChanges = (count: number) => formatCount(count, 'change');

const fieldLabels: Partial<Record<string, string>> = {
  firstName: 'First name',
  lastName: 'Last name',
  mrn: 'MRN',
  dob: 'Date of birth',
  diagnosis: 'Diagnosis',
  precautions: 'Precautions',
  address: 'Address',
  phone: 'Phone',
  payer: 'Payer',
  orgId: 'Shared with your team',
  deletedAt: 'Deleted',
  start: 'Start time',
  durationMin: 'Duration',
  fixedTime: 'Fixed time',
  type: 'Visit type',
  status: 'Status',
  notes: 'Notes',
  phase: 'Phase',
  travelSec: 'Travel time',
  onSiteSec: 'Time on site',
  docSec: 'Documenting time',
  arrivedAt: 'Arrival',
  departedAt: 'Departure',
  notSeenReason: 'Reason not seen',
  subjective: 'Subjective',
  objective: 'Objective',
  assessment: 'Assessment',
  plan: 'Plan',
  transcript: 'Transcript',
  cptCodes: 'CPT codes',
  icdCodes: 'ICD-10 codes',
  body: 'Addendum',
  fileName: 'File name',
  date: 'Date',
  miles: 'Distance',
  reason: 'Reason',
  purpose: 'Purpose',
  category: 'Category',
  year: 'Year',
  centsPerMile: 'Cents per mile',
  effectiveDate: 'Start date',
};

const fieldProblems: Partial<Record<string, string>> = {
  missing: 'is empty',
  string_too_short: 'is empty',
  string_too_long: 'is too long',
  too_long: 'is too long',
  less_than_equal: 'is too high',
  greater_than_equal: 'is too low',
  greater_than: 'is too low',
};

const reasons: Partial<Record<string, string>> = {
  record_forbidden: 'only its author can change it',
  parent_forbidden: 'the visit is a colleague’s',
  parent_not_found: 'its patient or visit isn’t in your account',
  parent_immutable: 'it can’t be moved to another patient',
  organization_forbidden: 'you aren’t a member of that organization',
  membership_revoked: 'you’re no longer a member of that organization',
  delete_forbidden: 'it can’t be deleted',
  payload_too_large: 'it’s too large',
};

export const sync = {
  title: 'Sync',
  syncNow: 'Sync now',
  syncing: 'Syncing…',
  neverSynced: 'Not synced yet',
  formatLastSynced: (time: string) => `Last synced ${time}`,
  summary: {
    upToDate: 'Up to date',
    syncing: 'Syncing…',
    offline: 'Offline',
    formatWaiting: (count: number) =>
      `${count.toLocaleString('en-US')} waiting`,
    formatFailed: (count: number) => `${count.toLocaleString('en-US')} failed`,
  },
  formatOffline: (pendingCount: number) =>
    pendingCount === 0
      ? 'You’re offline. Your work is saved on this phone.'
      : `You’re offline. ${formatChanges(pendingCount)} will sync later.`,
  formatUnreachable: (pendingCount: number) =>
    `Can’t reach Curbnote. ${formatChanges(pendingCount)} will sync later.`,
  formatFailed: (count: number) => `${formatChanges(count)} couldn’t sync`,
  formatFailedMessage: (count: number) =>
    `${count === 1 ? 'It’s' : 'They’re'} still on this phone. Nothing is lost.`,
  formatReplaced: (count: number) =>
    count === 1
      ? '1 of your edits was replaced'
      : `${count} of your edits were replaced`,
  formatDownloading: (progress: number) =>
    `Downloading your records… ${Math.floor(progress * 100)}%`,
  downloadMessage:
    'You can keep working. If you lose signal, it picks up where it stopped.',
  offline: {
    title: 'You’re offline',
    message: 'Your work is saved on this phone and syncs when you reconnect.',
  },
  unreachable: {
    title: 'Can’t reach Curbnote',
    message: 'Your work is saved on this phone. We’ll keep trying.',
  },
  empty: {
    title: 'Nothing waiting to sync',
    message: 'Every change you’ve made on this phone is saved to your account.',
  },
  needsAttention: 'Needs attention',
  waitingToSync: 'Waiting to sync',
  replacedEdits: 'Replaced edits',
  replacedHelp:
    'These were edited in two places at once. The later edit was kept.',
  formatMore: (count: number) => `and ${count.toLocaleString('en-US')} more`,
  formatUploads: (count: number) => `${formatCount(count, 'file')} to upload`,
  uploadsHelp: 'Attached in patient charts',
  formatMessages: (count: number) => `${formatCount(count, 'message')} to send`,
  messagesHelp: 'Written in Messages',
  failed: 'Failed',
  queued: 'Queued',
  blocked: 'On hold',
  retryAll: 'Try all again',
  entities: {
    patient: 'Patient',
    appointment: 'Scheduled visit',
    visit: 'Visit',
    note: 'Note',
    addendum: 'Addendum',
    document: 'Document',
    trip: 'Trip',
    mileageRate: 'Mileage rate',
  } as Partial<Record<string, string>>,
  editLabels: {
    patient: 'Edit patient',
    appointment: 'Edit visit',
    note: 'Edit note',
    trip: 'Open Mileage',
    mileageRate: 'Edit rate',
  },
  formatDeletion: (name: string) => `${name}, deleted`,
  formatFieldChange: (label: string) => `${label} change`,
  fieldLabels,
  formatFailure(code: string, field?: { field: string; code: string }) {
    const label = field && fieldLabels[field.field.split('.')[0]];
    const reason = label
      ? `“${label}” ${fieldProblems[field.code] ?? 'isn’t valid'}`
      : reasons[code];
    return reason
      ? `This change wasn’t accepted because ${reason}.`
      : 'This change wasn’t accepted.';
  },
  discard: {
    label: 'Discard',
    title: 'Discard this change?',
    confirm: 'Discard change',
    formatMessage: (dependentCount: number) =>
      dependentCount === 0
        ? 'The change will be removed from this phone. This can’t be undone.'
        : `The change will be removed from this phone, with ${formatCount(
            dependentCount,
            'unsynced visit, note or document',
            'unsynced visits, notes and documents',
          )} under it. This can’t be undone.`,
  },
  replaced: {
    yours: 'Your edit',
    current: 'Now',
    emptyValue: 'Empty',
    yes: 'Yes',
    no: 'No',
    noDifference: 'The details are the same as the current ones.',
    deleted: 'This has been deleted since. Restore brings it back.',
    signed: 'This is signed now. Your edit will come back as an addendum.',
    chooseFields:
      'Check the details that you changed. The others stay as they are now.',
    restore: 'Restore my edit',
    dismiss: 'Discard my edit',
    restored: 'Your edit is restored',
    dismissTitle: 'Discard your edit?',
    dismissMessage: 'The current version stays. This can’t be undone.',
  },
};
