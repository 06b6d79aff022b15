import Trash from 'lucide-react-native/icons/trash';
import { TEXT } from '../constant/text';
import ConfirmSheet from './ConfirmSheet';

interface DiscardSheetProps {
  isOpen: boolean;
  onClose(): void;
  onDiscard(): void;
}

export default function DiscardSheet({
  isOpen,
  onClose,
  onDiscard,
}: DiscardSheetProps) {
  const { title, message, confirm, cancel } = TEXT.common.discard;
  return (
    <ConfirmSheet
      isOpen={isOpen}
      onClose={onClose}
      icon={Trash}
      title={title}
      message={message}
      confirmLabel={confirm}
      cancelLabel={cancel}
      onConfirm={onDiscard}
    />
  );
}
