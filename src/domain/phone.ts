import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

const DEFAULT_COUNTRY = 'US';

function parsePhone(text: string) {
  const phone = parsePhoneNumberFromString(text, {
    defaultCountry: DEFAULT_COUNTRY,
    extract: false,
  });
  return phone?.isPossible() ? phone : undefined;
}

export function isPossiblePhone(text: string): boolean {
  return parsePhone(text) !== undefined;
}

/** "(410) 555-0142", the international form for another country, or `text` if it is no number. */
export function formatPhone(text: string): string {
  const phone = parsePhone(text);
  if (!phone) {
    return text;
  }
  return phone.countryCallingCode === '1'
    ? phone.formatNational()
    : phone.formatInternational();
}

/** The `tel:` URL of the first number in `text`, or null when it has none. */
export function buildCallUrl(text: string): string | null {
  const phone = parsePhoneNumberFromString(text, DEFAULT_COUNTRY);
  // A comma makes the dialer pause before the extension.
  return phone
    ? `tel:${[phone.number, phone.ext].filter(Boolean).join(',')}`
    : null;
}
