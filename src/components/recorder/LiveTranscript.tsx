import ScrollText from 'lucide-react-native/icons/scroll-text';
import { memo, useRef, useSyncExternalStore, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type NativeScrollEvent,
} from 'react-native';
import type { Dictation } from '../../actions/notes/Dictation';
import { TEXT } from '../../constant/text';
import { spacing } from '../../utils/theme';
import AppText from '../AppText';
import Icon from '../Icon';

const MAX_VISIBLE_UTTERANCE_COUNT = 40;
const INTERIM_WORD_COUNT = 4;
const FOLLOW_DISTANCE = 120;

interface LiveTranscriptProps {
  dictation: Dictation;
  isRecording: boolean;
  /** Shown under the transcript. */
  children?: ReactNode;
}

const EarlierUtterance = memo(({ text }: { text: string }) => (
  <AppText variant="transcript" color="textSecondary">
    {text}
  </AppText>
));

function LastUtterance({
  text,
  isRecording,
}: {
  text: string;
  isRecording: boolean;
}) {
  const words = text.split(' ');
  const interimText = isRecording
    ? words.slice(-INTERIM_WORD_COUNT).join(' ')
    : '';
  return (
    <AppText variant="transcript" weight="medium">
      {text.slice(0, text.length - interimText.length)}
      <AppText variant="transcript" weight="medium" color="phaseDocumenting">
        {interimText}
      </AppText>
    </AppText>
  );
}

/** The only component that a dictated word re-renders. It follows the end unless the user scrolls up. */
export default function LiveTranscript({
  dictation,
  isRecording,
  children,
}: LiveTranscriptProps) {
  const utterances = useSyncExternalStore(
    dictation.transcriptChanges.subscribe,
    dictation.getUtterances,
  );
  const scrollRef = useRef<ScrollView>(null);
  const isFollowing = useRef(true);
  const firstIndex = Math.max(
    0,
    utterances.length - MAX_VISIBLE_UTTERANCE_COUNT,
  );
  const lastUtterance = utterances.at(-1);

  function handleScroll({
    contentOffset,
    contentSize,
    layoutMeasurement,
  }: NativeScrollEvent) {
    isFollowing.current =
      contentSize.height - contentOffset.y - layoutMeasurement.height <
      FOLLOW_DISTANCE;
  }

  function scrollToEnd() {
    if (isFollowing.current) {
      scrollRef.current?.scrollToEnd({ animated: false });
    }
  }

  return (
    <ScrollView
      ref={scrollRef}
      contentContainerStyle={styles.content}
      onScrollEndDrag={event => handleScroll(event.nativeEvent)}
      onMomentumScrollEnd={event => handleScroll(event.nativeEvent)}
      onContentSizeChange={scrollToEnd}
      onLayout={scrollToEnd}
    >
      <View style={styles.heading}>
        <Icon source={ScrollText} size={16} />
        <AppText role="heading" variant="label" color="textSecondary">
          {TEXT.recorder.liveTranscript}
        </AppText>
      </View>
      {firstIndex > 0 && (
        <AppText variant="caption" color="textSecondary">
          {TEXT.recorder.earlierWords}
        </AppText>
      )}
      {utterances.slice(firstIndex, -1).map((text, offset) => (
        <EarlierUtterance key={firstIndex + offset} text={text} />
      ))}
      {lastUtterance ? (
        <LastUtterance text={lastUtterance} isRecording={isRecording} />
      ) : (
        <EarlierUtterance text={TEXT.recorder.prompt} />
      )}
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.xxl,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
