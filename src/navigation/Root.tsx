import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { PeriodQuery } from '@margenfox/contract';
import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { ToastHost } from '../design-system/surfaces/Toast';
import { useLanguageSync, useMe } from '../hooks/account';
import {
  PeriodContext,
  SessionContext,
  useAccess,
} from '../shared/context/contexts';
import { NoSellerScreen } from '../view/screens/NoSeller/NoSellerScreen';
import { SignInScreen } from '../view/screens/SignIn/SignInScreen';
import { SellerStack } from './SellerStack';

function SignedIn(): ReactNode {
  const { data: user } = useMe();
  const period = useState<PeriodQuery>({ period: '30d' });
  useLanguageSync();
  return (
    <PeriodContext value={period}>
      <ToastHost>
        <BottomSheetModalProvider>
          {user?.sellerAccountId ? <SellerStack /> : <NoSellerScreen />}
        </BottomSheetModalProvider>
      </ToastHost>
    </PeriodContext>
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
