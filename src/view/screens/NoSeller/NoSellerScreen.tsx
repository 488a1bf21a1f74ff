import type { ReactNode } from 'react';
import { Button } from '../../../design-system/components/Button';
import { EmptyState } from '../../../design-system/components/EmptyState';
import { useMe, useWebPages } from '../../../hooks/account';
import { useWords } from '../../../hooks/useWords';
import { Body } from '../../elements/Body';
import { LeaveButton } from '../../elements/LeaveButton';
import { NoData, SavedDataNotice } from '../../elements/ReadStates';
import { BareScreen } from '../../elements/Screen';

export function NoSellerScreen(): ReactNode {
  const { t } = useWords();
  const me = useMe();
  const openPage = useWebPages();
  return (
    <BareScreen>
      <Body>
        <SavedDataNotice read={me} />
        {me.data ? (
          <>
            <EmptyState
              icon="store"
              title={t('access.noSeller')}
              text={t('access.noSellerText', { email: me.data.email })}
            />
            <Button
              variant="main"
              icon="external"
              label={t('access.connectOnWeb')}
              onPress={() => openPage('connect')}
            />
            <Button
              variant="outline"
              label={t('access.checkAgain')}
              busy={me.isFetching}
              onPress={me.refetch}
            />
          </>
        ) : (
          <NoData read={me} />
        )}
        <LeaveButton leaving="signOut" variant="text" />
        <LeaveButton leaving="deleteAccount" variant="dangerText" />
      </Body>
    </BareScreen>
  );
}
