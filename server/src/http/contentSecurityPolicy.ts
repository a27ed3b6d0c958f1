import { EMBEDDED_SCRIPT_SHA256_BASE64 } from '@soleboard/viewer/generated/hashes';

export const contentSecurityPolicy: Record<string, string[]> = {
  'default-src': ["'self'"],
  // The website shows the 3D page in a `srcdoc` frame, which inherits this policy.
  'script-src': ["'self'", `'sha256-${EMBEDDED_SCRIPT_SHA256_BASE64}'`],
  // react-native-web and the client pages write inline styles.
  'style-src': ["'self'", "'unsafe-inline'"],
  'img-src': ["'self'", 'data:', 'blob:'],
  'font-src': ["'self'", 'data:'],
  'connect-src': ["'self'", 'data:', 'blob:', 'https://*.sentry.io'],
  'object-src': ["'none'"],
  'base-uri': ["'none'"],
  'form-action': ["'self'"],
  'frame-ancestors': ["'self'"],
};
