import { account } from './account';
import { calculator } from './calculator';
import { claims } from './claims';
import { failures } from './failures';
import { figures } from './figures';
import { general } from './general';
import { purchases } from './purchases';
import { settings } from './settings';

export const en = {
  ...general,
  ...failures,
  ...account,
  ...figures,
  ...calculator,
  ...purchases,
  ...claims,
  ...settings,
};
