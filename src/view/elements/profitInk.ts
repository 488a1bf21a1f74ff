import type { Ink } from '../../design-system/tokens/colors';
import { isLoss } from '../../shared/utils/format';

/** Only a real gain is green. */
export function profitInk(profit: string | null): Ink {
  if (isLoss(profit)) {
    return 'error';
  }
  return Number(profit) > 0 ? 'success' : 'second';
}
