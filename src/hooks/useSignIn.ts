import type { Credentials, Provider } from '@margenfox/contract';
import { useState } from 'react';
import { useStore } from 'zustand';
import { useAccess, useServices } from '../shared/context/contexts';
import { failureCodeOf } from '../shared/services/apiError';

type Method = Provider | 'login';
type Failure = ReturnType<typeof failureCodeOf>;

export interface SignIn {
  hasExpired: boolean;
  busyWith: Method | null;
  failure: Failure | null;
  withPassword(credentials: Credentials): void;
  withProvider(provider: Provider): void;
}

export function useSignIn(): SignIn {
  const access = useAccess();
  const { identity } = useServices();
  const hasExpired = useStore(access.store, state => state.hasExpired);
  const [busyWith, setBusyWith] = useState<Method | null>(null);
  const [failure, setFailure] = useState<Failure | null>(null);

  async function attempt(
    method: Method,
    credentials?: Credentials,
  ): Promise<void> {
    if (busyWith) {
      return;
    }
    setBusyWith(method);
    setFailure(null);
    try {
      const proof =
        method === 'login' ? credentials : await identity.prove(method);
      if (proof) {
        await access.signIn(method, proof);
      }
    } catch (error) {
      setFailure(failureCodeOf(error));
    } finally {
      setBusyWith(null);
    }
  }

  return {
    hasExpired,
    busyWith,
    failure,
    withPassword: credentials => attempt('login', credentials),
    withProvider: provider => attempt(provider),
  };
}
