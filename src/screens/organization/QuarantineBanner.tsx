import Inbox from 'lucide-react-native/icons/inbox';
import { listQuarantine } from '../../actions/organization/quarantineActions';
import { Banner } from '../../components';
import { TEXT } from '../../constant/text';
import { useAppNavigation } from '../../navigation/routes';
import { useLiveServerQuery } from './useLiveServerQuery';

const text = TEXT.organization.quarantine;

export default function QuarantineBanner() {
  const navigation = useAppNavigation();
  const query = useLiveServerQuery(listQuarantine);
  return query.data?.totalCount ? (
    <Banner
      tone="warning"
      icon={Inbox}
      title={text.formatCount(query.data.totalCount)}
      message={text.bannerMessage}
      links={[
        {
          label: text.review,
          onPress: () => navigation.navigate('Quarantine'),
        },
      ]}
    />
  ) : null;
}
