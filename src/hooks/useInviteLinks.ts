import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { getInviteLinkStore } from '../actions/organization/inviteLinks';
import { useAppSelector } from '../redux/hooks';
import { useServices } from './useServices';

/** Opens JoinOrganization for an invite link, as soon as the user has signed in and given a name. */
export function useInviteLinks(): void {
  const services = useServices();
  const navigation = useContext(NavigationContainerRefContext);
  const isSignedIn = useAppSelector(state => state.auth.status === 'signedIn');

  useEffect(() => {
    const store = getInviteLinkStore(services);
    if (!isSignedIn || !navigation) {
      return;
    }
    const openPendingInvite = () => {
      const canOpen =
        navigation.isReady() &&
        navigation.getCurrentRoute()?.name !== 'AboutYou';
      const code = canOpen && store.takeCode();
      if (code) {
        navigation.navigate('JoinOrganization', { code });
      }
    };
    const subscriptions = [
      store.subscribe(openPendingInvite),
      navigation.addListener('state', openPendingInvite),
    ];
    openPendingInvite();
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [isSignedIn, navigation, services]);
}
