import { useState } from 'react';
import { updateProfile } from '../../actions/account/profileActions';
import { signOut } from '../../actions/auth/sessionActions';
import {
  ActionBar,
  Button,
  ScreenLayout,
  ScreenScroll,
} from '../../components';
import DiscardSheet from '../../components/DiscardSheet';
import OnboardingHeader from '../../components/onboarding/OnboardingHeader';
import PageIntro from '../../components/onboarding/PageIntro';
import ProfileFields, {
  useProfileForm,
} from '../../components/onboarding/ProfileFields';
import { TEXT } from '../../constant/text';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useUser } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/routes';
import { useAppDispatch } from '../../redux/hooks';

export default function AboutYouScreen() {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { displayName, credentials, discipline, orgId } = useUser();
  const { control, formState, handleSubmit } = useProfileForm({
    displayName,
    credentials,
    // The server's default discipline is not the user's choice.
    discipline: displayName ? discipline : undefined,
  });
  const [saveProfile] = useAsyncAction(
    handleSubmit(async values => {
      // A user who already joined an organization has no second step left.
      if (orgId) {
        await dispatch(updateProfile({ ...values, isOnboarded: true }));
      } else {
        navigation.navigate('WorkSetup');
        await dispatch(updateProfile(values));
      }
    }),
  );
  const [returnToSignIn] = useAsyncAction(() => dispatch(signOut()));
  const [isConfirming, setIsConfirming] = useState(false);
  const hasUnsavedInput = formState.isDirty && !formState.isSubmitSuccessful;
  return (
    <ScreenLayout>
      <OnboardingHeader
        step={1}
        onBack={hasUnsavedInput ? () => setIsConfirming(true) : returnToSignIn}
      />
      <ScreenScroll>
        <PageIntro
          title={TEXT.auth.onboarding.aboutTitle}
          message={TEXT.auth.onboarding.aboutMessage}
        />
        <ProfileFields control={control} />
      </ScreenScroll>
      <ActionBar>
        <Button label={TEXT.common.continue} onPress={saveProfile} />
      </ActionBar>
      <DiscardSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        onDiscard={returnToSignIn}
      />
    </ScreenLayout>
  );
}
