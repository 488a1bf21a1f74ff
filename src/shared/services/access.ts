import {
  tokensSchema,
  userSchema,
  type Credentials,
  type IdentityProof,
  type Provider,
} from '@margenfox/contract';
import { onlineManager } from '@tanstack/react-query';
import { getTimeZone } from 'react-native-localize';
import { createStore, type StoreApi } from 'zustand';
import type { Services } from '../../services/services';
import { createTransport, withBearer } from './api';
import { erasePurchaseQueue } from './purchaseQueue';
import { eraseSavedData } from './savedData';
import { loginSchema, openSession, type Login, type Session } from './session';

interface AccessState {
  session: Session | null;
  /** The server ended the last session, not the user. */
  hasExpired: boolean;
}

/** Who is signed in on this phone. */
export interface Access {
  store: StoreApi<AccessState>;
  /** Opens the stored session, if there is one, without any request. */
  restore(): Promise<void>;
  signIn(
    method: Provider | 'login',
    proof: Credentials | IdentityProof,
  ): Promise<void>;
  signOut(): Promise<void>;
}

export function createAccess(services: Services): Access {
  const { tokenStore } = services;
  const transport = createTransport(services.serverUrl);
  const store = createStore<AccessState>(() => ({
    session: null,
    hasExpired: false,
  }));

  /** Without a connection, it waits for the next one. */
  function endOnServer(refreshToken: string): void {
    transport({
      method: 'POST',
      url: '/auth/logout',
      data: { refreshToken },
    }).catch(() => {
      const stop = onlineManager.subscribe(isOnline => {
        if (isOnline) {
          stop();
          endOnServer(refreshToken);
        }
      });
    });
  }

  async function leave(hasExpired: boolean): Promise<void> {
    const { session } = store.getState();
    if (!session) {
      return;
    }
    const { refreshToken } = session.close();
    const erasures = [
      tokenStore.clear(),
      eraseSavedData(),
      session.push.unregister(),
      services.notifications.clearAll(),
    ];
    // After an expiry, queued purchases wait for their user to sign in again.
    if (!hasExpired) {
      endOnServer(refreshToken);
      erasures.push(erasePurchaseQueue(session.userId));
    }
    store.setState({ session: null, hasExpired });
    await Promise.all(erasures);
  }

  function open(login: Login): Promise<Session> {
    return openSession(services, login, () => leave(true));
  }

  return {
    store,
    async restore() {
      const stored = await tokenStore.read();
      if (stored) {
        store.setState({
          session: await open(loginSchema.parse(JSON.parse(stored))),
        });
      }
    },
    async signIn(method, proof) {
      const answer = await transport({
        method: 'POST',
        url: `/auth/${method}`,
        data: { ...proof, timeZone: getTimeZone() },
      });
      const tokens = tokensSchema.parse(answer);
      const user = userSchema.parse(
        await transport(withBearer({ url: '/me' }, tokens)),
      );
      const login = { ...tokens, userId: user.id };
      await tokenStore.write(JSON.stringify(login));

      const session = await open(login);
      session.queryClient.setQueryData(['/me', {}], user);
      store.setState({ session, hasExpired: false });
    },
    signOut: () => leave(false),
  };
}
