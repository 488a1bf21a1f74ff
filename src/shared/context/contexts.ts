import type { PeriodQuery } from '@margenfox/contract';
import { createContext, useContext, type Context } from 'react';
import type { Services } from '../../services/services';
import type { Access } from '../services/access';
import type { Session } from '../services/session';

function provided<Value>(name: string): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);
  function useProvided(): Value {
    const value = useContext(context);
    if (!value) {
      throw new Error(`There is no ${name} here`);
    }
    return value;
  }
  return [context, useProvided];
}

export const [ServicesContext, useServices] = provided<Services>('services');
export const [AccessContext, useAccess] = provided<Access>('access');
export const [SessionContext, useSession] = provided<Session>('session');

/** The period chosen on Overview, which the products follow. */
export const [PeriodContext, usePeriod] =
  provided<readonly [PeriodQuery, (period: PeriodQuery) => void]>('period');
