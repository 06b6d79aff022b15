import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import KeyboardIcon from 'lucide-react-native/icons/keyboard';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useEffect, useRef } from 'react';
import type { BlockReason, Dictation } from '../../actions/notes/Dictation';
import { TEXT } from '../../constant/text';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import ActionBar from '../ActionBar';
import Button from '../Button';
import EmptyState from '../EmptyState';

interface BlockedRecorderProps {
  dictation: Dictation;
  reason: BlockReason;
  onType(): void;
}

export default function BlockedRecorder({
  dictation,
  reason,
  onType,
}: BlockedRecorderProps) {
  const { appState, links } = useServices();
  const needsConsent = reason === 'consent_required';
  // Android's permission dialog also changes the app state, so only a return from Settings retries.
  const isInSettings = useRef(false);
  const [openSettings] = useAsyncAction(() => {
    isInSettings.current = true;
    return links.openSystemSettings();
  });
  useEffect(
    () =>
      appState.subscribe(status => {
        if (status === 'active' && isInSettings.current) {
          isInSettings.current = false;
          dictation.start();
        }
      }),
    [appState, dictation],
  );

  return (
    <>
      <EmptyState
        icon={needsConsent ? CloudUpload : MicOff}
        tone="documenting"
        {...TEXT.recorder.blocks[reason]}
      />
      <ActionBar>
        <Button
          label={TEXT.notes.typeNote}
          icon={KeyboardIcon}
          onPress={onType}
        />
        <Button
          variant="secondary"
          label={
            needsConsent ? TEXT.recorder.allowNetwork : TEXT.common.openSettings
          }
          onPress={needsConsent ? () => dictation.allowNetwork() : openSettings}
        />
      </ActionBar>
    </>
  );
}
