import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { NotificationTarget } from '@margenfox/contract';
import type { GradientProps } from '../../src/design-system/theme';
import type { DatePickerProps } from '../../src/services/nativeViews';
import type { NotificationDisplay } from '../../src/services/notificationDisplay';
import type { Services } from '../../src/services/services';
import { toDay } from '../../src/shared/utils/days';
import { createFakes } from './fakes';
import { createFakeScanner } from './fakeScanner';
import { clearBanners, showBanner } from './Overlay';

const TOKENS = 'preview-tokens';
const DATE_INPUT = { font: '16px Roboto', padding: 12, borderRadius: 12 };
const FIRST_WHOLE_YEAR = '2000';

function Gradient({ colors, style }: GradientProps): ReactNode {
  const fill = {
    flex: 1,
    background: `linear-gradient(to bottom right, ${colors.join(', ')})`,
  };
  return (
    <View style={style}>
      <div style={fill} />
    </View>
  );
}

function DatePicker({ value, latest, onPick }: DatePickerProps): ReactNode {
  return (
    <input
      type="date"
      aria-label="Date picker"
      autoFocus
      defaultValue={toDay(value)}
      max={toDay(latest)}
      onChange={({ target }) =>
        target.value > FIRST_WHOLE_YEAR && onPick(parseISO(target.value))
      }
      style={DATE_INPUT}
    />
  );
}

function pickFile(accept: string): Promise<File | null> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept,
    });
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

function createBannerDisplay(): NotificationDisplay {
  const handlers = new Set<(target: NotificationTarget) => void>();
  return {
    requestPermission: async () => true,
    show: async notification =>
      showBanner({
        ...notification,
        onPress: () => handlers.forEach(handler => handler(notification)),
      }),
    onTap(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    clearAll: async () => clearBanners(),
  };
}

/** The dev stand-ins, and whatever else a browser lacks. */
export function createBrowserServices(serverUrl: string): Services {
  return {
    ...createFakes(serverUrl),
    serverUrl,
    tokenStore: {
      read: async () => localStorage.getItem(TOKENS),
      write: async tokens => localStorage.setItem(TOKENS, tokens),
      clear: async () => localStorage.removeItem(TOKENS),
    },
    scanner: createFakeScanner(),
    pickers: {
      file: () => pickFile(''),
      camera: () => pickFile('image/*'),
      library: () => pickFile('image/*'),
    },
    notifications: createBannerDisplay(),
    Gradient,
    DatePicker,
    applyTheme: theme =>
      document.body.style.setProperty(
        'color-scheme',
        theme === 'system' ? 'light dark' : theme,
      ),
    copyText: text => navigator.clipboard.writeText(text),
    hideSplash: () => document.getElementById('splash')?.remove(),
  };
}
