import {
  automationSchema,
  notificationSettingsSchema,
  type Automation,
  type AutomationChange,
  type NotificationSettings,
} from '@margenfox/contract';
import { z } from 'zod';
import { useSession } from '../shared/context/contexts';
import {
  useList,
  useRead,
  useWrite,
  type ListRead,
  type Read,
  type Write,
} from './requests';

const AUTOMATION = '/settings/automation';
const NOTIFICATIONS = '/settings/notifications';

function useSave<Change extends object, Settings>(
  url: string,
  answer: z.ZodType<Settings>,
): Write<Change, Settings> {
  const { queryClient } = useSession();
  return useWrite(
    async (api, change: Change) =>
      answer.parse(await api.send('PUT', url, change)),
    settings => queryClient.setQueryData([url, {}], settings),
  );
}

export function useAutomation(): Read<Automation> {
  return useRead(AUTOMATION, automationSchema);
}

export function useSaveAutomation(): Write<AutomationChange, Automation> {
  return useSave(AUTOMATION, automationSchema);
}

export function useNotificationSettings(): Read<NotificationSettings> {
  return useRead(NOTIFICATIONS, notificationSettingsSchema);
}

export function useSaveNotificationSettings(): Write<
  Partial<NotificationSettings>,
  NotificationSettings
> {
  return useSave(NOTIFICATIONS, notificationSettingsSchema);
}

export function useTimeZones(): ListRead<string> {
  return useList('/time-zones', z.string());
}
