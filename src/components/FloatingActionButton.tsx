import { StyleSheet } from 'react-native';
import { radius, shadow, spacing } from '../utils/theme';
import Button, { type ButtonProps } from './Button';

/** The bottom padding of a list that scrolls under the button. */
export const FLOATING_BUTTON_CLEARANCE = 88;

export default function FloatingActionButton(
  props: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>,
) {
  return <Button {...props} style={styles.button} />;
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    borderRadius: radius.full,
    paddingHorizontal: spacing.xl,
    ...shadow.floating,
  },
});
