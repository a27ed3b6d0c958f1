import { signOut } from '@/services/sessionService';
import { askToConfirm } from '@/stores/overlayStore';
import { countItems, useQueueStore } from '@/stores/queueStore';
import { formatCount } from '@soleboard/core/rules/text';

/** Signs out, asking first if that would discard unsynced work. */
export async function confirmSignOut(everywhere: boolean = false): Promise<void> {
  const state = useQueueStore.getState();
  const unsyncedCount = countItems(state, 'pending') + countItems(state, 'refused');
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
    await signOut(everywhere);
  }
}
