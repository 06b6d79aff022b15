import { finishOnboarding } from '../../actions/auth/onboardingActions';
import { useUser } from '../../hooks/useSession';
import { useAppNavigation } from '../../navigation/routes';
import { useAppDispatch } from '../../redux/hooks';

/** Returns the function that leaves the create or join screen once the user is a member. */
export function useFinishSetup(): () => Promise<void> {
  const { isOnboarded } = useUser();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  return async () => {
    if (!isOnboarded) {
      await dispatch(finishOnboarding());
      return;
    }
    navigation.popTo('Tabs');
    navigation.navigate('Organization');
  };
}
