/** Babel replaces these variables with their values when the bundle is built. */
declare const process: { env: { SOLEBOARD_SERVER_URL?: string; SENTRY_DSN?: string } };

/** Gradle and Xcode refuse a release build without `SOLEBOARD_SERVER_URL`; the default is `npm run dev`. */
export const serverUrl: string = (process.env.SOLEBOARD_SERVER_URL || 'http://localhost:3000').replace(/\/$/, '');
export const sentryDsn: string | undefined = process.env.SENTRY_DSN;
