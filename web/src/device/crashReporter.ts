import { privateSentryOptions } from '@/device/sentryOptions';
import type { CrashReporter } from '@/device/types';

/** Without `dsn`, Sentry is never downloaded and errors go to the console. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) return { setCompanyId: () => undefined, reportError: (error) => console.error(error) };
  const sentry = import('@sentry/browser').then(({ init, setTag, captureException }) => {
    init({ dsn, ...privateSentryOptions });
    return { setTag, captureException };
  });
  return {
    setCompanyId: (companyId) => void sentry.then(({ setTag }) => setTag('companyId', companyId)),
    reportError: (error) => void sentry.then(({ captureException }) => captureException(error)),
  };
}
