import type { PushService } from '@/device/types';
import type { Reminder } from '@soleboard/core/site/reminders';
import { difference, isEqual, noop } from 'lodash-es';

/** Keeps the device's scheduled notifications equal to a list of reminders. */
export class ReminderScheduler {
  private readonly scheduled = new Map<string, Reminder>();
  private lastUpdate: Promise<void> = Promise.resolve();
  private isRegistered = false;

  constructor(private readonly push: PushService) {}

  /** Calls are applied in order. Permission is first requested when there is something to schedule. */
  setReminders(reminders: readonly Reminder[]): Promise<void> {
    const update = this.lastUpdate.then(() => this.applyReminders(reminders));
    this.lastUpdate = update.catch(noop);
    return update;
  }

  private async applyReminders(reminders: readonly Reminder[]): Promise<void> {
    const reminderIds = reminders.map(({ id }) => id);
    const pendingIds = await this.push.listScheduledIds();
    for (const id of difference(pendingIds, reminderIds)) await this.push.cancel(id);
    if (reminders.length > 0 && !this.isRegistered) {
      await this.push.register();
      this.isRegistered = true;
    }
    for (const reminder of reminders) {
      const { id, when, title, body } = reminder;
      const isCurrent = pendingIds.includes(id) && isEqual(this.scheduled.get(id), reminder);
      if (isCurrent || when.getTime() <= Date.now()) continue;
      await this.push.schedule(id, when, title, body);
      this.scheduled.set(id, reminder);
    }
  }
}
