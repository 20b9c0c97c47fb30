import type { Profile, ProfileContent } from '../lib/profile/profile';
import { useAsyncAction } from './useAsyncAction';
import { useVaultStore } from './useVaultStore';

export function useProfile(): Profile {
  return useVaultStore('records', (state) => state.profile);
}

/** Returns an event handler that saves `changes` immediately and reports a failure in a toast. */
export function useProfileUpdate(): (changes: Partial<ProfileContent>) => void {
  const updateProfile = useVaultStore('records', (state) => state.updateProfile);
  const [saveChanges] = useAsyncAction(updateProfile, 'errors.saveFailed');
  return saveChanges;
}
