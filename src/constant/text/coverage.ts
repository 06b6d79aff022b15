import { formatCount } from './plural';

export const coverage = {
  title: 'Needs a clinician',
  formatSummary: (visitCount: number, firstDate: string) =>
    `${formatCount(visitCount, 'visit')}, starting ${firstDate}`,
  formatBannerTitle: (count: number) =>
    `${formatCount(count, 'visit')} without a clinician`,
  formatBannerMessage: (name: string, firstDate: string) =>
    `${name} has left your organization. The next visit is on ${firstDate}.`,
  unknownClinician: 'Their clinician',
  takeOver: 'Take over',
  reassign: 'Reassign',
  reassignTitle: 'Who takes these visits?',
  reassignSubtitle: 'They keep their days and times',
  formatReassigned: (count: number) =>
    count === 0
      ? 'Someone has already taken these visits'
      : `${formatCount(count, 'visit')} reassigned`,
  cancel: 'Cancel visits',
  formatCancelled: (count: number) =>
    `${formatCount(count, 'visit')} cancelled`,
  departure: {
    title: 'You’re no longer in your organization',
    formatMessage: (unsentCount: number) =>
      `Its patients and messages were removed from this phone. ${
        unsentCount > 0
          ? `${formatCount(unsentCount, 'message')} of yours couldn’t be sent. `
          : ''
      }Any unsynced notes went to an admin.`,
    details: 'What changed',
    dismiss: 'Got it',
  },
};
