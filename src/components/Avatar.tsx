import { getInitials } from '../domain/names';
import { TONES, type Tone } from '../utils/theme';
import AppText from './AppText';
import Circle from './Circle';

const AVATAR_TONES: Tone[] = ['info', 'primary', 'onSite', 'documenting'];

interface AvatarProps {
  name: string;
  size?: number;
}

export default function Avatar({ name, size = 44 }: AvatarProps) {
  const hash = [...name].reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  const { color, tint } = TONES[AVATAR_TONES[hash % AVATAR_TONES.length]];
  return (
    <Circle size={size} color={tint}>
      <AppText
        weight="semibold"
        color={color}
        maxFontSizeMultiplier={1}
        style={{ fontSize: size * 0.35, lineHeight: size / 2 }}
      >
        {getInitials(name)}
      </AppText>
    </Circle>
  );
}
