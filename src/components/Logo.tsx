import Svg, { Path, Rect } from 'react-native-svg';
import { LIGHT_COLORS } from '../utils/theme';

const TILE_COLOR = '#2C4454';

export default function Logo({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox="0 0 1024 1024" aria-hidden>
      <Rect width={1024} height={1024} rx={228} fill={TILE_COLOR} />
      <Path
        d="M512 164c-138 0-250 110-250 246 0 134 124 244 220 320a48 48 0 0 0 60 0c96-76 220-186 220-320 0-136-112-246-250-246z"
        fill={LIGHT_COLORS.onEmphasis}
      />
      <Path
        d="M412 376v72M512 306v212M612 356v112"
        stroke={TILE_COLOR}
        strokeWidth={58}
        strokeLinecap="round"
      />
      <Path
        d="M196 838h452q24 0 24-24v-40q0-24 24-24h132"
        fill="none"
        stroke={LIGHT_COLORS.accent}
        strokeWidth={56}
        strokeLinecap="round"
      />
    </Svg>
  );
}
