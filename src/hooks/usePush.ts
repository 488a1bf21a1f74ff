import type { Notification, NotificationTarget } from '@margenfox/contract';
import { useEffect, useEffectEvent } from 'react';
import { useServices, useSession } from '../shared/context/contexts';
import { useWords } from './useWords';

/** Registers the device, shows what arrives, and reports taps. */
export function usePush(onTap: (target: NotificationTarget) => void): void {
  const { api, push, queryClient } = useSession();
  const { notifications } = useServices();
  const { t } = useWords();

  useEffect(() => {
    async function register(): Promise<void> {
      const pushToken = (await notifications.requestPermission())
        ? await push.register()
        : null;
      await api.send('PUT', '/settings/notifications', { pushToken });
    }
    // The app works without it, and tries again at the next launch.
    Promise.allSettled([register()]);
  }, [api, push, notifications]);

  const show = useEffectEvent((message: Notification) => {
    queryClient.invalidateQueries();
    notifications.show(message, t(`notifications.types.${message.type}`));
  });
  useEffect(() => push.onMessage(message => show(message)), [push]);

  const open = useEffectEvent(onTap);
  useEffect(() => notifications.onTap(target => open(target)), [notifications]);
}
