import { Fragment, useMemo } from 'react';
import { TEXT } from '../../constant/text';
import type { TextSpan } from '../../domain/notes/tokens';
import { splitSentences, type Sentence } from '../../domain/notes/sentences';
import AppText from '../AppText';
import Highlight from './Highlight';

interface SentenceTextProps {
  text: string;
  highlights: TextSpan[];
  onSelect(sentence: Sentence): void;
}

function renderSentence(
  text: string,
  { start, end }: Sentence,
  highlights: TextSpan[],
) {
  const boundaries = highlights
    .flatMap(span => [span.start, span.end])
    .filter(offset => offset > start && offset < end);
  const offsets = [...new Set([start, ...boundaries])].sort(
    (first, second) => first - second,
  );
  return offsets.map((offset, index) => {
    const piece = text.slice(offset, offsets[index + 1] ?? end);
    return highlights.some(
      span => span.start <= offset && offset < span.end,
    ) ? (
      <Highlight key={offset}>{piece}</Highlight>
    ) : (
      piece
    );
  });
}

/** A section's text, in which each sentence can be tapped. */
export default function SentenceText({
  text,
  highlights,
  onSelect,
}: SentenceTextProps) {
  const sentences = useMemo(() => splitSentences(text), [text]);
  return (
    <AppText>
      {sentences.map((sentence, index) => (
        <Fragment key={sentence.start}>
          {text.slice(sentences[index - 1]?.end ?? 0, sentence.start)}
          <AppText
            role="link"
            accessibilityHint={TEXT.notes.sentenceHint}
            onPress={() => onSelect(sentence)}
          >
            {renderSentence(text, sentence, highlights)}
          </AppText>
        </Fragment>
      ))}
    </AppText>
  );
}
