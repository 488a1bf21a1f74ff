import {
  appleAuth,
  appleAuthAndroid,
} from '@invertase/react-native-apple-authentication';
import type { IdentityProof, Provider } from '@margenfox/contract';
import { GoogleSignin } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';
import type { Settings } from '../config/settings';

export interface IdentityService {
  /** Shows the provider's sheet. Null if the user cancels it. */
  prove(provider: Provider): Promise<IdentityProof | null>;
}

function proofOf(
  idToken: string | null | undefined,
  nonce?: string,
): IdentityProof {
  if (!idToken) {
    throw new Error('The provider gave no identity token');
  }
  return { idToken, nonce };
}

async function askAppleOnIos(): Promise<IdentityProof> {
  const { identityToken, nonce } = await appleAuth.performRequest({
    requestedOperation: appleAuth.Operation.LOGIN,
    requestedScopes: [appleAuth.Scope.EMAIL],
  });
  return proofOf(identityToken, nonce);
}

async function askAppleOnAndroid(settings: Settings): Promise<IdentityProof> {
  appleAuthAndroid.configure({
    clientId: settings.appleServiceId,
    redirectUri: settings.appleRedirectUrl,
    responseType: appleAuthAndroid.ResponseType.ALL,
    scope: appleAuthAndroid.Scope.EMAIL,
  });
  const { id_token, nonce } = await appleAuthAndroid.signIn();
  return proofOf(id_token, nonce);
}

function isAppleCancel(error: unknown): boolean {
  if (!(error instanceof Error)) {
    return false;
  }
  if (Platform.OS === 'android') {
    return error.message === appleAuthAndroid.Error.SIGNIN_CANCELLED;
  }
  return 'code' in error && error.code === appleAuth.Error.CANCELED;
}

async function askApple(settings: Settings): Promise<IdentityProof | null> {
  try {
    return await (Platform.OS === 'android'
      ? askAppleOnAndroid(settings)
      : askAppleOnIos());
  } catch (error) {
    if (isAppleCancel(error)) {
      return null;
    }
    throw error;
  }
}

async function askGoogle(settings: Settings): Promise<IdentityProof | null> {
  GoogleSignin.configure({
    webClientId: settings.googleWebClientId,
    iosClientId: settings.googleIosClientId,
  });
  await GoogleSignin.hasPlayServices();
  // Otherwise the phone's next user would be let in as the last one, unasked.
  await GoogleSignin.signOut();
  const response = await GoogleSignin.signIn();
  return response.type === 'success' ? proofOf(response.data.idToken) : null;
}

export function createNativeIdentity(settings: Settings): IdentityService {
  return {
    prove: provider =>
      provider === 'apple' ? askApple(settings) : askGoogle(settings),
  };
}
