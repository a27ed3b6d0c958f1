import { expect, test, vi } from 'vitest';
import { createMemoryPush } from '../../../test/support/memoryDevice';
import { ReminderScheduler } from './ReminderScheduler';

function buildReminder(id, date = '2099-03-08') {
  return { id, when: new Date(`${date}T08:00Z`), title: 'Inspection due today', body: 'Mill Lane' };
}

test('a changed due date moves the reminder', async () => {
  const push = createMemoryPush();
  const scheduler = new ReminderScheduler(push);
  const moved = buildReminder('first', '2099-03-15');
  await Promise.all([scheduler.setReminders([buildReminder('first')]), scheduler.setReminders([moved])]);
  expect([...push.pending]).toEqual([['first', moved.when]]);
});

test('a reminder from before a restart is cancelled once it is no longer needed', async () => {
  const push = createMemoryPush();
  await new ReminderScheduler(push).setReminders([buildReminder('first'), buildReminder('second')]);
  await new ReminderScheduler(push).setReminders([buildReminder('second')]);
  expect([...push.pending.keys()]).toEqual(['second']);
});

test('an unchanged reminder is scheduled once', async () => {
  const push = createMemoryPush();
  vi.spyOn(push, 'schedule');
  const scheduler = new ReminderScheduler(push);
  await scheduler.setReminders([buildReminder('first')]);
  await scheduler.setReminders([buildReminder('first')]);
  expect(push.schedule).toHaveBeenCalledOnce();
});

test('permission is not requested while there is nothing to schedule', async () => {
  const push = createMemoryPush();
  vi.spyOn(push, 'register');
  await new ReminderScheduler(push).setReminders([]);
  expect(push.register).not.toHaveBeenCalled();
});
