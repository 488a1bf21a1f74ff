import { z } from 'zod';
import { importFailureSchema } from './imports.ts';

export const refusalCodeSchema = z.enum([
  'invalidRequest',
  'notFound',
  'tooManyRequests',
  'serverFault',
  'amazonUnavailable',

  'wrongCredentials',
  'identityRefused',
  'identityTaken',
  'noAccount',
  'accessTokenRefused',
  'sessionEnded',
  'noSellerAccount',

  'invalidIdentifier',
  'productNotFound',

  'caseExists',
  'manualOnly',
  'nothingOwed',
  'windowClosed',
  'reportsStale',
  'notPossibleNow',

  ...importFailureSchema.options,
]);
export type RefusalCode = z.infer<typeof refusalCodeSchema>;

export const refusalSchema = z.object({
  code: refusalCodeSchema,
  /** For developers. The app words a refusal from its code. */
  message: z.string(),
  /** With `caseExists`: the case that is already there. */
  caseId: z.string().optional(),
});
export type RefusalBody = z.infer<typeof refusalSchema>;
