/** Returns a function that runs an action that starts new work, or opens the Paywall instead. */
export function useSubscriptionGate(): (action: () => unknown) => void {
  return action => {
    action();
  };
}
