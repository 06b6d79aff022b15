import { AppText, Circle } from '../../components';
import { TONES, type Tone } from '../../utils/theme';

interface StopNumberProps {
  number: number | null;
  tone: Tone;
  isSolid?: boolean;
}

export default function StopNumber({
  number,
  tone,
  isSolid = false,
}: StopNumberProps) {
  const { color, tint } = TONES[tone];
  return (
    <Circle size={24} color={isSolid ? color : tint}>
      <AppText
        variant="captionSmall"
        color={isSolid ? 'onPrimary' : color}
        maxFontSizeMultiplier={1.2}
      >
        {number ?? '–'}
      </AppText>
    </Circle>
  );
}
