import { useNavigationState, useRoute } from '@react-navigation/native';

/** Whether going back from this screen leads to the Visit screen. */
export function useIsOpenedFromVisit(): boolean {
  const { key } = useRoute();
  return useNavigationState(
    ({ routes }) =>
      routes[routes.findIndex(route => route.key === key) - 1]?.name ===
      'Visit',
  );
}
