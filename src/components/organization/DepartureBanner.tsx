import UserMinus from 'lucide-react-native/icons/user-minus';
import { StyleSheet, View } from 'react-native';
import { TEXT } from '../../constant/text';
import {
  deleteDepartureNotice,
  DEPARTURE_TABLE,
  findDepartureNotice,
} from '../../database/departureRepository';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useSession, useUser } from '../../hooks/useSession';
import { spacing } from '../../utils/theme';
import Banner from '../Banner';

const text = TEXT.coverage.departure;

/** Explains why an organization's patients and messages have left the phone. */
export default function DepartureBanner() {
  const { database } = useSession();
  const { orgId } = useUser();
  const notice = useLocalQuery([DEPARTURE_TABLE], findDepartureNotice).data;
  const [dismiss] = useAsyncAction(() => deleteDepartureNotice(database));
  if (!notice || orgId) {
    return null;
  }
  return (
    <View style={styles.banner}>
      <Banner
        tone="warning"
        icon={UserMinus}
        title={text.title}
        message={text.formatMessage(notice.unsentMessageCount)}
        links={[{ label: text.dismiss, onPress: dismiss }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
