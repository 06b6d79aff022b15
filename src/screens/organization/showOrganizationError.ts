import { showToast } from '../../components';
import { TEXT } from '../../constant/text';
import { describeError } from '../../utils/describeError';

export function showOrganizationError(error: unknown): void {
  const message = describeError(error, TEXT.organization.errors);
  showToast({ message, isError: true });
}
