import Check from 'lucide-react-native/icons/check';
import { Badge } from '../../../components';
import { TEXT } from '../../../constant/text';
import { useSubscription } from './useSubscription';

const { formatDaysLeft, statuses, trialPrefix } = TEXT.subscription;

export default function SubscriptionBadge({
  isShort = false,
}: {
  isShort?: boolean;
}) {
  const { access, trialDaysLeft } = useSubscription();
  switch (access) {
    case 'trial':
      return (
        <Badge
          label={(isShort ? '' : trialPrefix) + formatDaysLeft(trialDaysLeft)}
          tone="warning"
        />
      );
    case 'active':
      return <Badge label={statuses.active} tone="success" icon={Check} />;
    case 'expired':
      return <Badge label={statuses.expired} tone="danger" />;
    case 'unverified':
      return <Badge label={statuses.unverified} tone="warning" />;
  }
}
