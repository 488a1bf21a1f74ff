import { z } from 'zod';
import { timeSchema } from './wire.ts';

export const NOTIFICATION_TYPES = [
  'newSale',
  'caseReply',
  'reimbursed',
  'tooLow',
  'dailySummary',
] as const;
export type NotificationType = (typeof NOTIFICATION_TYPES)[number];

export const notificationSettingsSchema = z.object({
  newSale: z.boolean(),
  caseReply: z.boolean(),
  reimbursed: z.boolean(),
  tooLow: z.boolean(),
  dailySummary: z.boolean(),
  timeZone: z.string().max(100),
  /** This device's. The rest belongs to the user. */
  pushToken: z.string().max(4096).nullable(),
});
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

/** What a tap opens: a case, a product or, with neither, the overview. */
export const notificationTargetSchema = z.object({
  productId: z.string().nullable(),
  caseId: z.string().nullable(),
});
export type NotificationTarget = z.infer<typeof notificationTargetSchema>;

export const notificationSchema = notificationTargetSchema.extend({
  /** Also the cursor from which the feed goes on. */
  id: z.string(),
  type: z.enum(NOTIFICATION_TYPES),
  title: z.string(),
  body: z.string(),
  at: timeSchema,
});
export type Notification = z.infer<typeof notificationSchema>;
