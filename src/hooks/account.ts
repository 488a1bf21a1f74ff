import {
  userSchema,
  type Market,
  type Provider,
  type User,
} from '@margenfox/contract';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { Linking } from 'react-native';
import { useAccess, useServices, useSession } from '../shared/context/contexts';
import { useWrite, type Read, type Write } from './requests';
import { useWords } from './useWords';

export const WHILE_SYNCING_MS = 3000;
const OTHERWISE_MS = 60_000;

export function useMe(): Read<User> {
  const { api } = useSession();
  return useQuery({
    queryKey: ['/me', {}],
    queryFn: () => api.get('/me', userSchema),
    // Many screens ask for it as they open.
    staleTime: WHILE_SYNCING_MS,
    refetchInterval: ({ state }) =>
      state.data?.sellerAccount?.syncState === 'syncing'
        ? WHILE_SYNCING_MS
        : OTHERWISE_MS,
  });
}

export function useHomeMarket(): Market {
  return useMe().data?.sellerAccount?.homeMarket ?? 'DE';
}

/** The server words notifications in the language that the app was last used in. */
export function useLanguageSync(): void {
  const { api } = useSession();
  const { language } = useWords();
  const { data: user, dataUpdatedAt } = useMe();
  const differs = user !== undefined && user.language !== language;
  useEffect(() => {
    if (differs) {
      // If this fails, the next read of the user still differs.
      Promise.allSettled([api.send('PUT', '/me', { language })]);
    }
  }, [api, language, differs, dataUpdatedAt]);
}

/** Opens one of our server's pages in the browser. */
export function useWebPages(): (
  page: 'sign-up' | 'reset-password' | 'connect',
) => void {
  const { serverUrl } = useServices();
  const { language } = useWords();
  return page => Linking.openURL(`${serverUrl}/${page}?lang=${language}`);
}

export function useLinkProvider(): Write<Provider> {
  const { identity } = useServices();
  return useWrite(async (api, provider: Provider) => {
    const proof = await identity.prove(provider);
    return proof && api.send('PUT', `/me/identities/${provider}`, proof);
  });
}

export type Leaving = 'signOut' | 'signOutEverywhere' | 'deleteAccount';

export function useLeave(): Write<Leaving, void> {
  const access = useAccess();
  return useWrite(async (api, leaving: Leaving) => {
    if (leaving === 'signOutEverywhere') {
      await api.send('POST', '/auth/logout-everywhere');
    }
    if (leaving === 'deleteAccount') {
      await api.send('DELETE', '/me');
    }
    await access.signOut();
  });
}
