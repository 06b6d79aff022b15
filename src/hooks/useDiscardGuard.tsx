import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import DiscardSheet from '../components/DiscardSheet';

interface DiscardGuard {
  /** Render this anywhere in the screen. */
  discardSheet: ReactNode;
  /** Call after saving and before navigating away. */
  allowLeaving(): void;
}

/** Asks before the back button, the back gesture or a close button drops unsaved input. */
export function useDiscardGuard(isDirty: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(data.action);
    } else {
      setBlockedAction(data.action);
    }
  });

  return {
    discardSheet: (
      <DiscardSheet
        isOpen={blockedAction !== null}
        onClose={() => setBlockedAction(null)}
        onDiscard={() => blockedAction && navigation.dispatch(blockedAction)}
      />
    ),
    allowLeaving() {
      isLeavingAllowed.current = true;
    },
  };
}
