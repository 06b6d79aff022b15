import Receipt from 'lucide-react-native/icons/receipt';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { updateOrganization } from '../../actions/organization/organizationActions';
import {
  ListGroup,
  ListRow,
  SectionHeader,
  SelectionRow,
} from '../../components';
import { TEXT } from '../../constant/text';
import type { Organization } from '../../domain/records';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/routes';
import { showOrganizationError } from './showOrganizationError';

const text = TEXT.organization.settings;

interface AdminSettingsProps {
  organization: Organization;
  patientCount: number;
}

export default function AdminSettings({
  organization,
  patientCount,
}: AdminSettingsProps) {
  const session = useSession();
  const navigation = useAppNavigation();
  const [requestedDefault, setRequestedDefault] = useState(false);
  const [saveBillingDefault, isSaving] = useAsyncAction(
    (billingDefault: boolean) => {
      setRequestedDefault(billingDefault);
      return updateOrganization(session, { billingDefault });
    },
    showOrganizationError,
  );
  return (
    <>
      <SectionHeader title={text.title} />
      <ListGroup>
        <SelectionRow
          kind="switch"
          icon={Receipt}
          tone="onSite"
          title={text.billing}
          subtitle={text.billingHelp}
          isSelected={isSaving ? requestedDefault : organization.billingDefault}
          onChange={saveBillingDefault}
        />
        <ListRow
          icon={Users}
          tone="info"
          title={text.caseload}
          value={patientCount.toLocaleString('en-US')}
          hasChevron
          onPress={() => navigation.popTo('Tabs', { screen: 'Patients' })}
        />
        <ListRow
          icon={ScrollText}
          tone="primary"
          title={text.auditLog}
          hasChevron
          onPress={() => navigation.navigate('AuditLog')}
        />
      </ListGroup>
    </>
  );
}
