import Mail from 'lucide-react-native/icons/mail';
import { Platform } from 'react-native';
import { z } from 'zod';
import type { TextFieldProps } from '../../components/TextField';
import { TEXT } from '../../constant/text';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, TEXT.auth.emailRequired)
  .pipe(
    z.email({
      pattern: /^[^\s@]+@[^\s@]+\.[^\s@]+$/,
      error: TEXT.auth.emailInvalid,
    }),
  );

export const EMAIL_FIELD_PROPS = {
  label: TEXT.auth.email,
  placeholder: TEXT.auth.emailPlaceholder,
  icon: Mail,
  inputMode: 'email',
  autoComplete: 'email',
  textContentType: 'username',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextFieldProps;

/** How this phone appears in the list of signed-in devices. */
export function getDeviceName(): string | null {
  if (Platform.OS === 'ios') {
    return Platform.isPad ? 'iPad' : 'iPhone';
  }
  return Platform.OS === 'android' ? Platform.constants.Model : null;
}
