import type { Notification } from '@margenfox/contract';
import axios from 'axios';
import {
  createFeedPush,
  type FeedReader,
  type PushService,
} from '../../src/services/push';

const LOOK_EVERY_MS = 2000;

const SCRIPT: Pick<Notification, 'type' | 'title' | 'body'>[] = [
  { type: 'newSale', title: 'New sale', body: 'Scripted: €7.20 profit' },
  {
    type: 'caseReply',
    title: 'Amazon has replied',
    body: 'Scripted: a question in a case',
  },
  {
    type: 'reimbursed',
    title: 'Reimbursement received',
    body: 'Scripted: €23.08',
  },
  {
    type: 'tooLow',
    title: 'Reimbursement too low',
    body: 'Scripted: €9.30 instead of €18.60',
  },
  { type: 'dailySummary', title: 'Your day', body: 'Scripted: 26 units' },
];

/** The real feed, plus one scripted message of each type on `npm run scenario -- push`. */
export function createFakePush(
  serverUrl: string,
  readFeed: FeedReader,
): PushService {
  const feed = createFeedPush(readFeed, LOOK_EVERY_MS);
  return {
    ...feed,
    onMessage(handler) {
      let playedRounds = Infinity;

      async function playIfAsked(): Promise<void> {
        const { data: rounds } = await axios.get<number>(
          `${serverUrl}/dev/push-rounds`,
        );
        if (rounds > playedRounds) {
          const at = new Date().toISOString();
          SCRIPT.forEach(message =>
            handler({
              ...message,
              id: `${message.type} ${at}`,
              at,
              productId: null,
              caseId: null,
            }),
          );
        }
        playedRounds = rounds;
      }

      const stopFeed = feed.onMessage(handler);
      const timer = setInterval(
        () => Promise.allSettled([playIfAsked()]),
        LOOK_EVERY_MS,
      );
      return () => {
        stopFeed();
        clearInterval(timer);
      };
    },
  };
}
