import { updateProfile } from '../../actions/account/profileActions';
import {
  ActionBar,
  Button,
  ScreenHeader,
  ScreenLayout,
  ScreenScroll,
  showToast,
} from '../../components';
import ProfileFields, {
  useProfileForm,
} from '../../components/onboarding/ProfileFields';
import { TEXT } from '../../constant/text';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useUser } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/routes';
import { useAppDispatch } from '../../redux/hooks';

const text = TEXT.settings.profile;

export default function ProfileScreen() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { displayName, credentials, discipline, email } = useUser();
  const { control, formState, handleSubmit } = useProfileForm({
    displayName,
    credentials,
    discipline,
  });
  const { discardSheet, allowLeaving } = useDiscardGuard(formState.isDirty);
  const [saveProfile] = useAsyncAction(
    handleSubmit(async values => {
      await dispatch(updateProfile(values));
      allowLeaving();
      navigation.goBack();
      showToast({ message: text.saved });
    }),
  );
  return (
    <ScreenLayout>
      <ScreenHeader title={text.title} subtitle={email} />
      <ScreenScroll>
        <ProfileFields control={control} hasCredentials />
      </ScreenScroll>
      <ActionBar>
        <Button label={text.save} onPress={saveProfile} />
      </ActionBar>
      {discardSheet}
    </ScreenLayout>
  );
}
