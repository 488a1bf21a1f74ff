import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { PeriodQuery } from '@margenfox/contract';
import { QueryClientProvider } from '@tanstack/react-query';
import { useMemo, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { ToastHost } from '../design-system/surfaces/Toast';
import { useLanguageSync, useMe } from '../hooks/account';
import {
  PeriodContext,
  SessionContext,
  useAccess,
} from '../shared/context/contexts';
import { BehindSheets } from '../view/elements/Sheet';
import { NoSellerScreen } from '../view/screens/NoSeller/NoSellerScreen';
import { SignInScreen } from '../view/screens/SignIn/SignInScreen';
import { SellerStack } from './SellerStack';

function WithPeriod({ children }: { children: ReactNode }): ReactNode {
  const [period, setPeriod] = useState<PeriodQuery>({ period: '30d' });
  const value = useMemo(() => [period, setPeriod] as const, [period]);
  return <PeriodContext value={value}>{children}</PeriodContext>;
}

function SignedIn(): ReactNode {
  const { data: user } = useMe();
  useLanguageSync();
  return (
    <ToastHost>
      <BottomSheetModalProvider>
        <BehindSheets>
          {user?.sellerAccountId ? (
            <WithPeriod>
              <SellerStack />
            </WithPeriod>
          ) : (
            <NoSellerScreen />
          )}
        </BehindSheets>
      </BottomSheetModalProvider>
    </ToastHost>
  );
}

export function Root(): ReactNode {
  const session = useStore(useAccess().store, state => state.session);
  if (!session) {
    return <SignInScreen />;
  }
  return (
    <SessionContext value={session}>
      <QueryClientProvider client={session.queryClient}>
        <SignedIn />
      </QueryClientProvider>
    </SessionContext>
  );
}
