import { AppText } from '../../components';
import { COMPACT_FONT_SCALE } from '../../utils/theme';

/** Sets the figures of "1 h 14 min" or "31.2 mi" large and the units small. */
export default function Quantity({ text }: { text: string }) {
  // In "1 of 5", only the first figure is large.
  const parts = text.split(/( of \d+| [a-z]+ ?)/);
  return (
    <AppText
      variant="title"
      isTabular
      maxFontSizeMultiplier={COMPACT_FONT_SCALE}
    >
      {parts.map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <AppText
            key={index}
            variant="subhead"
            weight="medium"
            color="textSecondary"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {part}
          </AppText>
        ),
      )}
    </AppText>
  );
}
