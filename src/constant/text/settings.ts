import { formatList } from './list';
import { formatCount } from './plural';

export const settings = {
  title: 'Settings',
  sections: {
    preferences: 'Preferences',
    driving: 'Driving',
    security: 'Security',
    account: 'Account',
  },
  formatVersion: (version: string) => `Curbnote ${version}`,
  profile: { title: 'Profile', save: 'Save profile', saved: 'Profile saved' },
  organization: 'Organization',
  solo: 'Solo',
  invite: 'Invite colleagues',
  appearance: 'Appearance',
  themes: { system: 'System', light: 'Light', dark: 'Dark' },
  units: 'Distance units',
  billingTools: 'Billing tools',
  navigationApp: 'Navigation app',
  navigationAppSubtitle: 'Directions open in this app.',
  navigationApps: { apple: 'Apple Maps', google: 'Google Maps', waze: 'Waze' },
  commute: 'First drive is a commute',
  commuteSubtitle: 'Leaves each day’s first trip out of your deduction.',
  unsyncedWork: {
    formatChanges: (count: number) => formatCount(count, 'change'),
    formatMessages: (count: number) => formatCount(count, 'message'),
    formatUploads: (count: number) => formatCount(count, 'upload'),
    activeVisit: 'a visit under way',
    formatList,
  },
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    syncedMessage:
      'Everything is synced. Your records are removed from this phone, and come back when you sign in.',
    unsyncedTitle: 'Some work isn’t synced',
    formatUnsyncedMessage: (work: string) =>
      `Still to sync: ${work}. We’ll keep your work on this phone until you sign in again.`,
    keep: 'Sign out and keep my work',
    discardLink: 'Discard it instead',
    discardTitle: 'Discard unsynced work?',
    formatDiscardMessage: (work: string) =>
      `You’ll lose ${work}. This can’t be undone.`,
    discard: 'Discard and sign out',
  },
};
