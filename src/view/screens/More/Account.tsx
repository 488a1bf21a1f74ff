import {
  providerSchema,
  type SellerAccount,
  type User,
} from '@margenfox/contract';
import type { ReactNode } from 'react';
import { InfoRow, MenuRow } from '../../../design-system/components/Rows';
import { RowGroup, Section } from '../../../design-system/surfaces/Card';
import type { Status } from '../../../design-system/tokens/colors';
import { useLinkProvider } from '../../../hooks/account';
import { useWords } from '../../../hooks/useWords';

const SYNC_STATUSES: Record<SellerAccount['syncState'], Status> = {
  ok: 'success',
  syncing: 'info',
  error: 'error',
};

export function AccountCard({ user }: { user: User }): ReactNode {
  const { t, format } = useWords();
  const account = user.sellerAccount;
  return (
    <RowGroup>
      <InfoRow
        icon="user"
        status="warning"
        label={user.email}
        detail={t('more.signedInWith', {
          method: t(`access.providers.${user.authProvider}`),
        })}
      />
      {account && (
        <InfoRow
          icon="store"
          label={t('more.marketplaces')}
          detail={account.marketplaces
            .map(market => t(`markets.${market}`))
            .join(', ')}
        />
      )}
      {account && (
        <InfoRow
          icon="sync"
          status={SYNC_STATUSES[account.syncState]}
          label={t(`sync.states.${account.syncState}`)}
          detail={
            account.lastSyncedAt
              ? t('sync.lastGood', { time: format.time(account.lastSyncedAt) })
              : undefined
          }
        />
      )}
    </RowGroup>
  );
}

/** Linking serves those whose provider has another address than their account, such as Apple's hidden ones. */
export function SignInMethods({ user }: { user: User }): ReactNode {
  const { t } = useWords();
  const link = useLinkProvider();
  return (
    <Section title={t('more.signInMethods')}>
      <RowGroup>
        {providerSchema.options.map(provider => {
          const name = { provider: t(`access.providers.${provider}`) };
          return user.linkedProviders.includes(provider) ? (
            <InfoRow
              key={provider}
              icon="done"
              status="success"
              label={t('more.linked', name)}
            />
          ) : (
            <MenuRow
              key={provider}
              icon="link"
              label={t('more.link', name)}
              disabled={link.isPending}
              onPress={() => link.mutate(provider)}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
