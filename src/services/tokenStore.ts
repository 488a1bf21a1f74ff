import AsyncStorage from '@react-native-async-storage/async-storage';
import EncryptedStorage from 'react-native-encrypted-storage';

export interface TokenStore {
  read(): Promise<string | null>;
  write(tokens: string): Promise<void>;
  clear(): Promise<void>;
}

const TOKENS = 'session';

/** The iOS keychain outlives an uninstall, and this mark does not. */
const SIGNED_IN_MARK = 'signed-in';

export const encryptedTokenStore: TokenStore = {
  async read() {
    if (await AsyncStorage.getItem(SIGNED_IN_MARK)) {
      return EncryptedStorage.getItem(TOKENS);
    }
    await EncryptedStorage.clear();
    return null;
  },
  async write(tokens) {
    await EncryptedStorage.setItem(TOKENS, tokens);
    await AsyncStorage.setItem(SIGNED_IN_MARK, 'yes');
  },
  async clear() {
    await AsyncStorage.removeItem(SIGNED_IN_MARK);
    await EncryptedStorage.clear();
  },
};
