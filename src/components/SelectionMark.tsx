import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { createStyles, radius } from '../utils/theme';
import Icon from './Icon';

interface SelectionMarkProps {
  kind: 'radio' | 'checkbox' | 'switch';
  isSelected: boolean;
}

/** Draws the state only: the row that holds it is the control. */
export default function SelectionMark({
  kind,
  isSelected,
}: SelectionMarkProps) {
  const styles = useStyles();
  if (kind === 'switch') {
    return (
      <View style={[styles.track, isSelected && styles.selectedTrack]}>
        <View style={isSelected ? styles.selectedThumb : styles.thumb}>
          {isSelected && <Icon source={Check} color="primary" size={16} />}
        </View>
      </View>
    );
  }
  return (
    <View
      style={[
        styles.mark,
        kind === 'checkbox' && styles.square,
        isSelected && styles.selectedMark,
      ]}
    >
      {isSelected && <Icon source={Check} color="onPrimary" size={16} />}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  mark: {
    width: 24,
    height: 24,
    borderRadius: radius.full,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
    alignItems: 'center',
    justifyContent: 'center',
  },
  square: { borderRadius: 6 },
  selectedMark: {
    backgroundColor: colors.primary,
    borderColor: colors.primary,
  },
  track: {
    width: 52,
    height: 32,
    paddingHorizontal: 4,
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surfaceMuted,
  },
  selectedTrack: {
    alignItems: 'flex-end',
    paddingHorizontal: 2,
    backgroundColor: colors.primary,
    borderColor: colors.primary,
  },
  thumb: {
    width: 20,
    height: 20,
    borderRadius: radius.full,
    backgroundColor: colors.borderStrong,
  },
  selectedThumb: {
    width: 26,
    height: 26,
    borderRadius: radius.full,
    backgroundColor: colors.onPrimary,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
