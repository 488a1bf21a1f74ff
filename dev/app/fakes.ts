import type { Services } from '../../src/services/services';
import { createFakeBilling } from './fakeBilling';
import { createFakeIdentity } from './fakeIdentity';
import { createFakePush } from './fakePush';

/** The stand-ins that every dev build has, on a phone too. */
export function createFakes(
  serverUrl: string,
): Pick<Services, 'identity' | 'billing' | 'createPush'> {
  return {
    identity: createFakeIdentity(serverUrl),
    billing: createFakeBilling(),
    createPush: readFeed => createFakePush(serverUrl, readFeed),
  };
}
