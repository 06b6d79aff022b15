import { formatCount } from './plural';

export const sync = {
  formatOffline: (pendingCount: number) =>
    pendingCount === 0
      ? 'You’re offline. Your work is saved on this phone.'
      : `You’re offline. ${formatCount(
          pendingCount,
          'change',
        )} will sync later.`,
};
