import { useState } from 'react';
import { View } from 'react-native';
import { TEXT } from '../../constant/text';
import type { TextSpan } from '../../domain/notes/tokens';
import { createStyles, radius, spacing } from '../../utils/theme';
import AppText from '../AppText';
import LinkButton from '../LinkButton';
import Highlight from './Highlight';

const CONTEXT_LENGTH = 90;

interface TranscriptPassageProps {
  transcript: string;
  highlight?: TextSpan | null;
}

/** The whole transcript, or a highlighted passage with the words around it. */
export default function TranscriptPassage({
  transcript,
  highlight,
}: TranscriptPassageProps) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  if (!highlight) {
    return (
      <View style={styles.box}>
        <AppText selectable>{transcript}</AppText>
      </View>
    );
  }
  const before = transcript.slice(0, highlight.start);
  const after = transcript.slice(highlight.end);
  const isStartCut = !isExpanded && before.length > CONTEXT_LENGTH;
  const isEndCut = !isExpanded && after.length > CONTEXT_LENGTH;
  return (
    <View style={styles.box}>
      <AppText color="textSecondary">
        {isStartCut
          ? before.slice(-CONTEXT_LENGTH).replace(/^\S*\s*/, '…')
          : before}
        <Highlight>
          {transcript.slice(highlight.start, highlight.end)}
        </Highlight>
        {isEndCut
          ? after.slice(0, CONTEXT_LENGTH).replace(/\s*\S*$/, '…')
          : after}
      </AppText>
      {(isStartCut || isEndCut) && (
        <LinkButton
          label={TEXT.notes.transcript.showAll}
          onPress={() => setIsExpanded(true)}
          style={styles.link}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  box: {
    padding: spacing.lg,
    borderRadius: radius.lg,
    backgroundColor: colors.background,
  },
  link: { marginBottom: -spacing.md },
}));
