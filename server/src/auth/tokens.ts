import { createHash, createHmac, randomBytes, timingSafeEqual } from 'node:crypto';

/** Returns 192 random bits, safe in a URL. */
export function createToken(): string {
  return randomBytes(24).toString('base64url');
}

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

export function signMessage(secret: string, message: string): string {
  return createHmac('sha256', secret).update(message).digest('base64url');
}

export function verifyMessage(secret: string, message: string, signature: string): boolean {
  const expected = Buffer.from(signMessage(secret, message));
  const actual = Buffer.from(signature);
  return expected.length === actual.length && timingSafeEqual(expected, actual);
}
