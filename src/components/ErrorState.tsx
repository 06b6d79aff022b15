import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { TEXT } from '../constant/text';
import Button from './Button';
import EmptyState from './EmptyState';

interface ErrorStateProps {
  onRetry(): void;
  title?: string;
  message?: string;
}

export default function ErrorState({
  onRetry,
  title = TEXT.common.loadError.title,
  message = TEXT.common.loadError.message,
}: ErrorStateProps) {
  return (
    <EmptyState
      icon={CircleAlert}
      tone="danger"
      title={title}
      message={message}
    >
      <Button
        label={TEXT.common.tryAgain}
        icon={RotateCw}
        size="small"
        onPress={onRetry}
      />
    </EmptyState>
  );
}
