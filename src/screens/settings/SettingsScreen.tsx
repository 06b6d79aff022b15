import CreditCard from 'lucide-react-native/icons/credit-card';
import KeyRound from 'lucide-react-native/icons/key-round';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash-2';
import UserPlus from 'lucide-react-native/icons/user-plus';
import {
  AppText,
  Avatar,
  ListGroup,
  ListRow,
  ScreenLayout,
  ScreenScroll,
  SectionHeader,
  TabHeader,
} from '../../components';
import SyncRow from '../../components/sync/SyncRow';
import { TEXT } from '../../constant/text';
import { useScrollThreshold } from '../../hooks/useScrollThreshold';
import { useServices } from '../../hooks/useServices';
import { useUser } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/routes';
import OrganizationRow from './OrganizationRow';
import PreferenceGroups from './PreferenceGroups';
import AppLockRow from './security/AppLockRow';
import ExportRow from './security/ExportRow';
import SignOutRow from './SignOutRow';
import SubscriptionBadge from './subscription/SubscriptionBadge';

const TITLE_COLLAPSE_OFFSET = 24;
const text = TEXT.settings;

export default function SettingsScreen() {
  const navigation = useAppNavigation();
  const { config } = useServices();
  const { displayName, credentials, email, hasPassword } = useUser();
  const [isScrolled, scrollProps] = useScrollThreshold(TITLE_COLLAPSE_OFFSET);
  const { password, devices, deletion } = TEXT.security;
  return (
    <ScreenLayout>
      <TabHeader title={text.title} isCollapsed={isScrolled} />
      <ScreenScroll {...scrollProps}>
        <ListGroup>
          <ListRow
            title={[displayName, credentials].filter(Boolean).join(', ')}
            subtitle={email}
            leading={<Avatar name={displayName} size={52} />}
            hasChevron
            onPress={() => navigation.navigate('Profile')}
          />
        </ListGroup>
        <ListGroup>
          <ListRow
            title={TEXT.subscription.title}
            icon={CreditCard}
            tone="primary"
            trailing={<SubscriptionBadge />}
            hasChevron
            onPress={() => navigation.navigate('Subscription')}
          />
          <OrganizationRow />
          <ListRow
            title={text.invite}
            icon={UserPlus}
            tone="primary"
            hasChevron
            onPress={() => navigation.navigate('InviteColleagues')}
          />
        </ListGroup>
        <PreferenceGroups />
        <SectionHeader title={text.sections.security} />
        <ListGroup>
          <AppLockRow />
          <ListRow
            title={password.title}
            icon={KeyRound}
            tone="primary"
            value={hasPassword ? password.isSet : password.isUnset}
            hasChevron
            onPress={() => navigation.navigate('Password')}
          />
          <ListRow
            title={devices.title}
            icon={Smartphone}
            tone="primary"
            hasChevron
            onPress={() => navigation.navigate('Devices')}
          />
        </ListGroup>
        <SectionHeader title={text.sections.account} />
        <ListGroup>
          <SyncRow />
          <ExportRow />
          <SignOutRow />
          <ListRow
            title={deletion.title}
            icon={Trash}
            tone="danger"
            isDestructive
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </ListGroup>
        <AppText variant="caption" color="textSecondary" isCentered>
          {text.formatVersion(config.appVersion)}
        </AppText>
      </ScreenScroll>
    </ScreenLayout>
  );
}
