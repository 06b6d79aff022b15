import Building from 'lucide-react-native/icons/building-2';
import Ticket from 'lucide-react-native/icons/ticket';
import { useState } from 'react';
import { BottomSheet, ListGroup, ListRow } from '../../components';
import { TEXT } from '../../constant/text';
import { useOrganization } from '../../hooks/useOrganization';
import { useUser } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/routes';

const { choices } = TEXT.auth.onboarding;

export default function OrganizationRow() {
  const navigation = useAppNavigation();
  const { orgId } = useUser();
  const organization = useOrganization();
  const [isOpen, setIsOpen] = useState(false);

  function openScreen(name: 'CreateOrganization' | 'JoinOrganization') {
    setIsOpen(false);
    navigation.navigate(name);
  }

  return (
    <>
      <ListRow
        title={TEXT.settings.organization}
        icon={Building}
        tone="primary"
        value={orgId ? organization?.name : TEXT.settings.solo}
        hasChevron
        onPress={() =>
          orgId ? navigation.navigate('Organization') : setIsOpen(true)
        }
      />
      <BottomSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={TEXT.settings.organization}
      >
        <ListGroup>
          <ListRow
            {...choices.create}
            icon={Building}
            tone="info"
            hasChevron
            onPress={() => openScreen('CreateOrganization')}
          />
          <ListRow
            {...choices.join}
            icon={Ticket}
            tone="onSite"
            hasChevron
            onPress={() => openScreen('JoinOrganization')}
          />
        </ListGroup>
      </BottomSheet>
    </>
  );
}
