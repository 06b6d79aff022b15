import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TEXT } from '../constant/text';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { spacing } from '../utils/theme';
import AppText from './AppText';
import BottomSheet from './BottomSheet';
import Button from './Button';
import type { IconSource } from './Icon';
import IconCircle from './IconCircle';

interface ConfirmSheetProps {
  isOpen: boolean;
  onClose(): void;
  icon: IconSource;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The sheet closes when this resolves, and stays open with a toast when it rejects. */
  onConfirm(): unknown;
  isDestructive?: boolean;
  /** Extra content above the buttons. */
  children?: ReactNode;
}

export default function ConfirmSheet({
  isOpen,
  onClose,
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel = TEXT.common.cancel,
  onConfirm,
  isDestructive = true,
  children,
}: ConfirmSheetProps) {
  const [confirm, isConfirming] = useAsyncAction(async () => {
    await onConfirm();
    onClose();
  });
  return (
    <BottomSheet isOpen={isOpen} onClose={onClose}>
      <View style={styles.summary}>
        <IconCircle
          icon={icon}
          tone={isDestructive ? 'danger' : 'primary'}
          size={56}
        />
        <AppText role="heading" variant="title" isCentered style={styles.title}>
          {title}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      </View>
      {children}
      <View style={styles.buttons}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          isLoading={isConfirming}
          onPress={confirm}
        />
        <Button label={cancelLabel} variant="secondary" onPress={onClose} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.sm, paddingTop: spacing.md },
  title: { marginTop: spacing.sm },
  buttons: { gap: spacing.sm },
});
