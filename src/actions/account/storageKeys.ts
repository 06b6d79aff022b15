export const STORAGE_KEYS = {
  user: 'user',
  /** Present when the stored user must sign in again. */
  isSessionExpired: 'isSessionExpired',
  /** The id of the user whose data is being erased, so that an app kill cannot stop it. */
  erasingUserId: 'erasingUserId',
};

export const getSettingsKey = (userId: string) => `settings:${userId}`;
export const getSubscriptionKey = (userId: string) => `subscription:${userId}`;
