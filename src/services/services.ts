import type { ComponentType } from 'react';
import type { GradientProps } from '../design-system/theme';
import type { BillingService } from './billing';
import type { IdentityService } from './identity';
import type { DatePickerProps } from './nativeViews';
import type { NotificationDisplay } from './notificationDisplay';
import type { Pickers } from './pickers';
import type { FeedReader, PushService } from './push';
import type { Scanner } from './scanner';
import type { TokenStore } from './tokenStore';

/** What the device offers. An entry point hands it to the app. */
export interface Services {
  serverUrl: string;
  tokenStore: TokenStore;
  identity: IdentityService;
  scanner: Scanner;
  pickers: Pickers;
  notifications: NotificationDisplay;
  createPush(readFeed: FeedReader): PushService;
  /** Without a store adapter there is no subscription, and nothing is locked. */
  billing: BillingService | null;
  Gradient: ComponentType<GradientProps>;
  DatePicker: ComponentType<DatePickerProps>;
  /** Makes the system's own views, such as the date picker, follow the chosen theme. */
  applyTheme(theme: 'system' | 'light' | 'dark'): void;
  copyText(text: string): void;
  hideSplash(): void;
}
