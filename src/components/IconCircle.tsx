import { TONES, type Tone } from '../utils/theme';
import Circle from './Circle';
import Icon, { type IconSource } from './Icon';

interface IconCircleProps {
  icon: IconSource;
  tone?: Tone;
  size?: number;
  isSolid?: boolean;
}

export default function IconCircle({
  icon,
  tone = 'primary',
  size = 40,
  isSolid = false,
}: IconCircleProps) {
  const { color, tint } = TONES[tone];
  return (
    <Circle size={size} color={isSolid ? color : tint}>
      <Icon
        source={icon}
        color={isSolid ? 'onPrimary' : color}
        size={size / 2}
      />
    </Circle>
  );
}
