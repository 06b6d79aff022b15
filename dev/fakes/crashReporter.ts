import type { CrashReporter } from '../../src/services/crashReporter';

export function createFakeCrashReporter(): CrashReporter & {
  errors: unknown[];
} {
  const errors: unknown[] = [];
  return {
    errors,
    report(error) {
      errors.push(error);
      console.error(error);
    },
  };
}
