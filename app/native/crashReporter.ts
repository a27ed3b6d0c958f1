import { privateSentryOptions } from '@/device/sentryOptions';
import type { CrashReporter } from '@/device/types';
import { captureException, init, setTag } from '@sentry/react-native';

/** Without `dsn`, Sentry is not started and errors go to the console. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) return { setCompanyId: () => undefined, reportError: (error) => console.error(error) };
  // The native SDKs would add an installation id and store reports for later; the JavaScript transport drops them.
  init({ dsn, ...privateSentryOptions, enableNative: false, enableAutoSessionTracking: false });
  return {
    setCompanyId: (companyId) => setTag('companyId', companyId),
    reportError: (error) => void captureException(error),
  };
}
