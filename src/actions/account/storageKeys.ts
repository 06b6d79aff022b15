export const STORAGE_KEYS = {
  user: 'user',
  /** Present when the stored user must sign in again. */
  isSessionExpired: 'isSessionExpired',
  /** Present while a user's data is being erased. */
  erasure: 'erasure',
};

export const getSettingsKey = (userId: string) => `settings:${userId}`;
export const getSubscriptionKey = (userId: string) => `subscription:${userId}`;
