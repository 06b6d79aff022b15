import type { AppThunk } from '../../redux/types';
import { updateProfile } from '../account/profileActions';

/** Replaces the onboarding screens with the tabs. */
export function finishOnboarding(): AppThunk {
  return updateProfile({ isOnboarded: true });
}
