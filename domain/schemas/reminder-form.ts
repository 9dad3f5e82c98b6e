import { z } from 'zod';

import { descriptionField, shortTextField } from './fields';

export const reminderFormSchema = z.object({ subject: shortTextField, body: descriptionField });

export type ReminderText = z.output<typeof reminderFormSchema>;
