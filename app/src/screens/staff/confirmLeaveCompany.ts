import { api } from '@/services/api';
import { UserError } from '@/services/errors';
import { getEngine } from '@/services/sync/activeEngine';
import { askToConfirm } from '@/stores/overlayStore';
import { useQueueStore } from '@/stores/queueStore';

/** Ends the user's own membership. The sync engine then clears the device, as for any deactivation. */
export async function confirmLeaveCompany(companyName: string): Promise<void> {
  if (useQueueStore.getState().items.some((item) => item.state !== 'delivered')) {
    throw new UserError('Some changes on this device have not been sent. Open Sync and deal with them first.');
  }
  const isConfirmed = await askToConfirm({
    title: `Leave ${companyName}?`,
    message: 'Your access ends on every device, and only an owner can bring you back. Your past work stays with them.',
    confirmLabel: 'Leave',
    isDestructive: true,
  });
  if (!isConfirmed) return;
  await api.post('/auth/leave');
  getEngine().reconnect();
}
