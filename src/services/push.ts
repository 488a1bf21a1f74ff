import type { Notification, Page } from '@margenfox/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { nanoid } from 'nanoid/non-secure';
import { AppState } from 'react-native';

export interface PushService {
  /** This device's token, or null if it cannot have one. */
  register(): Promise<string | null>;
  /** Returns the function that stops listening. */
  onMessage(handler: (message: Notification) => void): () => void;
  unregister(): Promise<void>;
}

export type FeedReader = (cursor: string | null) => Promise<Page<Notification>>;

const TOKEN = 'push-token';
const LAST_SEEN = 'push-last-seen';

/** Push without a vendor: reads our server's feed while the app runs, and when it comes back. */
export function createFeedPush(
  readFeed: FeedReader,
  everyMs: number,
): PushService {
  return {
    async register() {
      const token = (await AsyncStorage.getItem(TOKEN)) ?? nanoid();
      await AsyncStorage.setItem(TOKEN, token);
      return token;
    },

    onMessage(handler) {
      let isListening = true;
      let isReading = false;

      async function deliverNews(): Promise<void> {
        const { items, nextCursor } = await readFeed(
          await AsyncStorage.getItem(LAST_SEEN),
        );
        const last = items.at(-1);
        if (!isListening || !last) {
          return;
        }
        items.forEach(message => handler(message));
        await AsyncStorage.setItem(LAST_SEEN, last.id);
        if (nextCursor) {
          await deliverNews();
        }
      }

      async function check(): Promise<void> {
        if (!isReading) {
          isReading = true;
          // What a failed read has missed, the next one brings.
          await Promise.allSettled([deliverNews()]);
          isReading = false;
        }
      }

      const timer = setInterval(check, everyMs);
      const appState = AppState.addEventListener(
        'change',
        state => state === 'active' && check(),
      );
      check();
      return () => {
        isListening = false;
        clearInterval(timer);
        appState.remove();
      };
    },

    unregister: () => AsyncStorage.removeMany([TOKEN, LAST_SEEN]),
  };
}
