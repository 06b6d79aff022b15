import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { TEXT } from '../../constant/text';
import { formatFileSize } from '../../domain/documentFiles';
import { useServices } from '../../hooks/useServices';
import type { FileError } from '../../services/documents';
import Banner from '../Banner';

interface FileErrorBannerProps {
  error: FileError;
  maxBytes: number;
}

export default function FileErrorBanner({
  error: { code, sizeBytes },
  maxBytes,
}: FileErrorBannerProps) {
  const { links } = useServices();
  const text =
    code === 'too_large'
      ? TEXT.documents.formatTooLarge(
          formatFileSize(sizeBytes),
          formatFileSize(maxBytes),
        )
      : TEXT.documents.fileErrors[code];
  const settingsLink = {
    label: TEXT.common.openSettings,
    onPress: links.openSystemSettings,
  };
  return (
    <Banner
      {...text}
      tone="danger"
      icon={CircleAlert}
      links={code === 'permission_denied' ? [settingsLink] : []}
    />
  );
}
