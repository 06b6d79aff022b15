import { NativeModules, Platform } from 'react-native';
import { version } from '../../../package.json';
import type { AppConfig } from '../platform';

// Babel replaces these expressions with the values in the build's environment.
declare const process: {
  env: { CURBNOTE_API_URL?: string; CURBNOTE_SENTRY_DSN?: string };
};

export function buildAppConfig(apiUrl: string): AppConfig {
  return {
    apiUrl,
    appVersion: version,
    sentryDsn: process.env.CURBNOTE_SENTRY_DSN || null,
    isMapAvailable:
      Platform.OS === 'ios' ||
      NativeModules.BuildSettings.getConstants().hasMapsApiKey,
  };
}

export function getReleaseApiUrl(): string {
  const apiUrl = process.env.CURBNOTE_API_URL ?? '';
  if (!apiUrl.startsWith('https://')) {
    throw new Error(`CURBNOTE_API_URL="${apiUrl}" must be an https:// address`);
  }
  return apiUrl.replace(/\/+$/, '');
}
