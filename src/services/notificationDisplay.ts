import {
  notificationTargetSchema,
  type Notification,
  type NotificationTarget,
} from '@margenfox/contract';
import notifee, {
  AuthorizationStatus,
  EventType,
  type Event,
} from '@notifee/react-native';

export interface NotificationDisplay {
  requestPermission(): Promise<boolean>;
  show(notification: Notification, channelName: string): Promise<void>;
  /** Also reports the tap that opened the app. Returns the function that stops listening. */
  onTap(handler: (target: NotificationTarget) => void): () => void;
  clearAll(): Promise<void>;
}

export function createNotifeeDisplay(): NotificationDisplay {
  let listener: ((target: NotificationTarget) => void) | null = null;
  let unheardTap: NotificationTarget | null = null;

  function report(notification: Event['detail']['notification']): void {
    const { productId = null, caseId = null } = notification?.data ?? {};
    const target = notificationTargetSchema.parse({ productId, caseId });
    unheardTap = listener ? null : target;
    listener?.(target);
  }

  async function onEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      report(detail.notification);
    }
  }

  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);
  notifee
    .getInitialNotification()
    .then(initial => initial && report(initial.notification));

  return {
    async requestPermission() {
      const { authorizationStatus } = await notifee.requestPermission();
      return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
    },
    async show({ id, type, title, body, productId, caseId }, channelName) {
      const channelId = await notifee.createChannel({
        id: type,
        name: channelName,
      });
      await notifee.displayNotification({
        id,
        title,
        body,
        data: { ...(productId && { productId }), ...(caseId && { caseId }) },
        android: {
          channelId,
          smallIcon: 'ic_notification',
          pressAction: { id: 'default' },
        },
      });
    },
    onTap(handler) {
      listener = handler;
      if (unheardTap) {
        handler(unheardTap);
        unheardTap = null;
      }
      return () => {
        listener = null;
      };
    },
    clearAll: () => notifee.cancelAllNotifications(),
  };
}
