import { StyleSheet, View } from 'react-native';
import { radius, shadow, spacing } from '../utils/theme';
import Button, { type ButtonProps } from './Button';
import { useToastAvoidance } from './toastOffset';

/** The bottom padding of a list that scrolls under the button. */
export const FLOATING_BUTTON_CLEARANCE = 88;

export default function FloatingActionButton(
  props: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>,
) {
  const onLayout = useToastAvoidance();
  return (
    <View onLayout={onLayout} style={styles.anchor}>
      <Button {...props} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  anchor: {
    position: 'absolute',
    right: spacing.lg,
    bottom: 0,
    paddingBottom: spacing.lg,
    pointerEvents: 'box-none',
  },
  button: {
    borderRadius: radius.full,
    paddingHorizontal: spacing.xl,
    ...shadow.floating,
  },
});
