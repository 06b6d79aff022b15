import { Text } from 'react-native';
import { splitMatches } from '../../domain/search';
import { createStyles, FONTS } from '../../utils/theme';

interface HighlightedTextProps {
  text: string;
  terms: string[];
}

/** Goes inside an AppText, whose style it inherits. */
export default function HighlightedText({ text, terms }: HighlightedTextProps) {
  const styles = useStyles();
  return splitMatches(text, terms).map((segment, index) =>
    segment.isMatch ? (
      <Text key={index} testID="search-match" style={styles.match}>
        {segment.text}
      </Text>
    ) : (
      segment.text
    ),
  );
}

const useStyles = createStyles(colors => ({
  match: {
    backgroundColor: colors.highlight,
    color: colors.textPrimary,
    fontFamily: FONTS.semibold,
  },
}));
