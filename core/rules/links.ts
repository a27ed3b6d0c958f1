/** Returns `phone` as international digits without a plus sign, treating a leading 0 as the UK. */
function toInternationalDigits(phone: string): string {
  return phone
    .replace(/\D/g, '')
    .replace(/^00/, '')
    .replace(/^(44)?0/, '44');
}

/** Without `phone`, WhatsApp asks for the recipient. */
export function buildWhatsAppUrl(phone: string | null, message: string = ''): string {
  const query = message ? `?text=${encodeURIComponent(message)}` : '';
  return `https://wa.me/${toInternationalDigits(phone ?? '')}${query}`;
}

export function buildPhoneUrl(phone: string): string {
  return `tel:+${toInternationalDigits(phone)}`;
}

/** Uses the address rather than coordinates, which may only locate the town. */
export function buildDirectionsUrl(address: string): string {
  return `https://www.google.com/maps/dir/?api=1&destination=${encodeURIComponent(address)}`;
}

/** Extracts the token from a pasted sign-in link, or returns null. */
export function extractSignInToken(text: string): string | null {
  return /[?&#]token=([\w-]+)/.exec(text)?.[1] ?? null;
}
