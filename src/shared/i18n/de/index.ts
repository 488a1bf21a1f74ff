import type { en } from '../en';
import { account } from './account';
import { calculator } from './calculator';
import { claims } from './claims';
import { failures } from './failures';
import { figures } from './figures';
import { general } from './general';
import { purchases } from './purchases';
import { settings } from './settings';

export const de: typeof en = {
  ...general,
  ...failures,
  ...account,
  ...figures,
  ...calculator,
  ...purchases,
  ...claims,
  ...settings,
};
