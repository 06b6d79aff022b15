import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TEXT } from '../../constant/text';
import {
  deleteDepartureNotice,
  DEPARTURE_TABLE,
  findDepartureNotice,
} from '../../database/departureRepository';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsShortScreen } from '../../hooks/useIsShortScreen';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useSession, useUser } from '../../hooks/useSession';
import { spacing } from '../../utils/theme';
import AppText from '../AppText';
import Banner from '../Banner';
import BottomSheet from '../BottomSheet';
import Button from '../Button';

const text = TEXT.coverage.departure;

/** Explains why an organization's patients and messages have left the phone. */
export default function DepartureBanner() {
  const { database } = useSession();
  const { orgId } = useUser();
  const notice = useLocalQuery([DEPARTURE_TABLE], findDepartureNotice).data;
  const [dismiss] = useAsyncAction(() => deleteDepartureNotice(database));
  // The banner does not scroll, so a short screen shows its message in a sheet.
  const isShortScreen = useIsShortScreen();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (!notice || orgId) {
    return null;
  }
  const message = text.formatMessage(notice.unsentMessageCount);
  const dismissLink = { label: text.dismiss, onPress: dismiss };
  const detailsLink = {
    label: text.details,
    onPress: () => setIsSheetOpen(true),
  };
  return (
    <View style={styles.banner}>
      <Banner
        tone="warning"
        icon={UserMinus}
        title={text.title}
        message={isShortScreen ? undefined : message}
        links={[isShortScreen ? detailsLink : dismissLink]}
      />
      <BottomSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={text.title}
      >
        <AppText>{message}</AppText>
        <Button
          {...dismissLink}
          onPress={() => {
            setIsSheetOpen(false);
            dismiss();
          }}
        />
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
