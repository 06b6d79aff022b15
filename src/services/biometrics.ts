export interface BiometricsService {
  /** False on a phone without a passcode, which has no way to verify its owner. */
  hasPasscode(): Promise<boolean>;
  /** Asks for the face, fingerprint or passcode. False when it was cancelled or failed. */
  authenticate(prompt: { title: string; subtitle: string }): Promise<boolean>;
}
