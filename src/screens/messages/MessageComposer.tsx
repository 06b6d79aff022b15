import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState } from 'react';
import { View } from 'react-native';
import { saveDraft, sendMessage } from '../../actions/messages/messageActions';
import { LIMITS } from '../../api/generated/limits';
import {
  AppTextInput,
  Circle,
  FieldMessage,
  Icon,
  Touchable,
  useFieldStyles,
} from '../../components';
import { TEXT } from '../../constant/text';
import { getBodyLength, normalizeBody } from '../../domain/messages';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSession } from '../../hooks/useSession';
import { createStyles, spacing } from '../../utils/theme';

const HEIGHT = 48;
const { maxLength } = LIMITS.Message.body;
const text = TEXT.messages.composer;

interface MessageComposerProps {
  threadId: string;
  initialText: string;
}

export default function MessageComposer({
  threadId,
  initialText,
}: MessageComposerProps) {
  const styles = useStyles();
  const fieldStyles = useFieldStyles();
  const session = useSession();
  const [draft, setDraft] = useState(initialText);
  const [isEmptyRefused, setIsEmptyRefused] = useState(false);
  const length = getBodyLength(normalizeBody(draft));
  const isSendable = length > 0 && length <= maxLength;
  const error =
    length > maxLength
      ? text.formatTooLong(length - maxLength, maxLength)
      : isEmptyRefused && text.empty;

  function changeDraft(nextDraft: string) {
    setDraft(nextDraft);
    setIsEmptyRefused(false);
    saveDraft(session, threadId, nextDraft).catch(
      session.services.crashReporter.report,
    );
  }

  const [sendDraft] = useAsyncAction(async () => {
    if (!isSendable) {
      setIsEmptyRefused(length === 0);
      session.services.haptics.trigger('notificationError');
      return;
    }
    // Cleared first, so that a word typed during the write is not lost.
    setDraft('');
    try {
      await sendMessage(session, threadId, draft);
    } catch (sendError) {
      setDraft(laterText => draft + laterText);
      throw sendError;
    }
  });

  return (
    <>
      {error && <FieldMessage message={error} />}
      <View style={styles.row}>
        <AppTextInput
          aria-label={text.label}
          placeholder={text.label}
          multiline
          value={draft}
          onChangeText={changeDraft}
          style={[styles.input, !!error && fieldStyles.invalid]}
        />
        <Touchable
          aria-label={text.send}
          disabled={draft === ''}
          onPress={sendDraft}
        >
          <Circle size={HEIGHT} color={isSendable ? 'primary' : 'surfaceMuted'}>
            <Icon
              source={ArrowUp}
              color={isSendable ? 'onPrimary' : 'textSecondary'}
            />
          </Circle>
        </Touchable>
      </View>
    </>
  );
}

const useStyles = createStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: {
    flex: 1,
    minHeight: HEIGHT,
    maxHeight: 140,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: 11,
    borderWidth: 1,
    borderRadius: HEIGHT / 2,
    borderColor: colors.borderStrong,
  },
}));
