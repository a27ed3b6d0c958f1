import { countStoredDrafts } from '@/services/draftService';
import { listUnsentItems, signOut } from '@/services/sessionService';
import { askToConfirm } from '@/stores/overlayStore';
import { formatCount } from '@soleboard/core/rules/text';

/** Signs out, asking first if that would discard an unsent write or an unfinished form, in any tab. */
export async function confirmSignOut(everywhere: boolean = false): Promise<void> {
  const unsentItems = await listUnsentItems();
  const unsyncedCount = unsentItems.length + (await countStoredDrafts());
  const message = `${formatCount(unsyncedCount, 'change has', 'changes have')} not reached the server. If you sign out now, that work is lost, signatures included.`;
  if (
    unsyncedCount === 0 ||
    (await askToConfirm({
      title: 'Sign out and lose work?',
      message,
      confirmLabel: 'Sign out anyway',
      isDestructive: true,
    }))
  ) {
    await signOut(everywhere, unsentItems);
  }
}
