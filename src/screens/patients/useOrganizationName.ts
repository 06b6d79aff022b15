import { TEXT } from '../../constant/text';
import { useOrganization } from '../../hooks/useOrganization';

/** For use in a sentence, also before the organization's record has synced. */
export function useOrganizationName(): string {
  return useOrganization()?.name ?? TEXT.patients.sharing.organizationFallback;
}
