import type { Option } from '@/components/fields';

/** Options for a client's `isPrivate`. */
export const clientKinds = [
  { value: true, label: 'Private', icon: 'home-outline' },
  { value: false, label: 'Business', icon: 'domain' },
] as const satisfies Option<boolean>[];

export function getClientKind(client: { isPrivate: boolean }): (typeof clientKinds)[number] {
  return clientKinds[client.isPrivate ? 0 : 1];
}
