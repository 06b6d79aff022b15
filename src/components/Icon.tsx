import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { useTheme, type ColorName } from '../utils/theme';

export type IconSource = LucideIcon;

interface IconProps {
  source: IconSource;
  color?: ColorName;
  size?: number;
  isFilled?: boolean;
}

function Icon({
  source: Source,
  color = 'textSecondary',
  size = 20,
  isFilled = false,
}: IconProps) {
  const { colors } = useTheme();
  return (
    <Source
      color={colors[color]}
      size={size}
      fill={isFilled ? colors[color] : 'none'}
    />
  );
}

export default memo(Icon);
