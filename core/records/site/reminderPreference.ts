import * as z from 'zod';
import type { RecordDefinition } from '../definition';
import { ALL_ROLES } from '../roles';

/** One person's choice about inspection reminders. Its `id` is their user id; without a record the defaults apply. */
export const reminderPreferenceDefinition = {
  label: 'reminder setting',
  input: z.object({ isEmailEnabled: z.boolean().default(true) }),
  managed: z.object({}),
  readers: ALL_ROLES,
  writers: ALL_ROLES,
} satisfies RecordDefinition;
