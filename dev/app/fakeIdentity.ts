import type { IdentityProof } from '@margenfox/contract';
import axios from 'axios';
import type { IdentityService } from '../../src/services/identity';
import logins from '../logins.json';
import { ask } from './Overlay';

const ADDRESSES = [
  ...Object.values(logins).map(login => login.email),
  'hidden@relay.test',
];

/** Gets its tokens from the dev server's local issuer. */
export function createFakeIdentity(serverUrl: string): IdentityService {
  return {
    async prove(provider) {
      const email = await ask(`Stand-in for ${provider}: who are you?`, [
        ...ADDRESSES,
        'Cancel',
      ]);
      if (email === 'Cancel') {
        return null;
      }
      return (
        await axios.post<IdentityProof>(`${serverUrl}/dev/identity-proof`, {
          provider,
          email,
        })
      ).data;
    },
  };
}
