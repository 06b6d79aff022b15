import { getPin, getPinState } from './pins';
import type { Patient } from './records';

export type NavigationApp = 'apple' | 'google' | 'waze';

/**
 * A link that starts driving directions, or null if the patient has neither pin nor address.
 * Each is an https link, which opens in the browser when the app is not installed.
 */
export function buildDirectionsUrl(
  patient: Patient,
  app: NavigationApp,
): string | null {
  const address = patient.address.trim();
  const isApproximate = getPinState(patient) === 'approximate';
  const pin = isApproximate && address ? null : getPin(patient);
  if (!pin && !address) {
    return null;
  }
  const destination = pin
    ? `${pin.lat.toFixed(6)},${pin.lng.toFixed(6)}`
    : encodeURIComponent(address);
  return {
    apple: `https://maps.apple.com/?daddr=${destination}&dirflg=d`,
    google: `https://www.google.com/maps/dir/?api=1&destination=${destination}&travelmode=driving&dir_action=navigate`,
    waze: `https://waze.com/ul?${pin ? 'll' : 'q'}=${destination}&navigate=yes`,
  }[app];
}
