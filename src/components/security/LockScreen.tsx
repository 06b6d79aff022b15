import LockOpen from 'lucide-react-native/icons/lock-open';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Keyboard } from 'react-native';
import { TEXT } from '../../constant/text';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useBackButton } from '../../hooks/useBackButton';
import { useServices } from '../../hooks/useServices';
import Button from '../Button';
import BrandCover from './BrandCover';

const text = TEXT.security.lock;

export default function LockScreen({
  onUnlock,
}: {
  onUnlock(): Promise<void>;
}) {
  const { appState } = useServices();
  const [unlock, isUnlocking] = useAsyncAction(onUnlock);
  const showPrompt = useEffectEvent(() => unlock());
  useBackButton(true, () => BackHandler.exitApp());

  // Prompts unasked only once: a prompt changes the app state itself, so more would loop.
  useEffect(() => {
    Keyboard.dismiss();
    if (appState.getStatus() === 'active') {
      showPrompt();
      return;
    }
    const unsubscribe = appState.subscribe(status => {
      if (status === 'active') {
        unsubscribe();
        showPrompt();
      }
    });
    return unsubscribe;
  }, [appState]);

  return (
    <BrandCover title={text.title} message={text.message}>
      <Button
        label={text.unlock}
        icon={LockOpen}
        variant="accent"
        isLoading={isUnlocking}
        onPress={unlock}
      />
    </BrandCover>
  );
}
