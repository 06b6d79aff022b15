import { TEXT } from '../../constant/text';
import { useRecord } from '../../hooks/useLocalQuery';
import { useUser } from '../../hooks/useSession';

/** For use in a sentence, also before the organization's record has synced. */
export function useOrganizationName(): string {
  const { orgId } = useUser();
  const organization = useRecord('organization', orgId ?? undefined).data;
  return organization?.name ?? TEXT.patients.sharing.organizationFallback;
}
