import type { ReactNode } from 'react';
import { Labelled } from '../../../design-system/components/Field';
import { Column } from '../../../design-system/components/Layout';
import { MenuRow } from '../../../design-system/components/Rows';
import { Segments } from '../../../design-system/components/Segments';
import { Text } from '../../../design-system/components/Text';
import { Card, RowGroup, Section } from '../../../design-system/surfaces/Card';
import { useMe } from '../../../hooks/account';
import { useQueuedWrites } from '../../../hooks/purchases';
import { useWords } from '../../../hooks/useWords';
import type { TabProps } from '../../../navigation/routes';
import { useServices } from '../../../shared/context/contexts';
import {
  changePreferences,
  usePreferences,
} from '../../../shared/services/preferences';
import { ReadBody } from '../../elements/ReadBody';
import { LeaveButton } from '../../elements/LeaveButton';
import { Screen } from '../../elements/Screen';
import { SyncNotice } from '../../elements/SyncNotice';
import { AccountCard, SignInMethods } from './Account';

const LANGUAGES = ['system', 'de', 'en'] as const;
const THEMES = ['system', 'light', 'dark'] as const;

function Display(): ReactNode {
  const { t } = useWords();
  const preferences = usePreferences();
  return (
    <Section title={t('more.display')}>
      <Card>
        <Labelled label={t('more.language')}>
          <Segments
            label={t('more.language')}
            options={LANGUAGES.map(value => ({
              value,
              label: t(`more.languages.${value}`),
            }))}
            chosen={preferences.language}
            onChoose={language => changePreferences({ language })}
          />
        </Labelled>
        <Labelled label={t('more.theme')}>
          <Segments
            label={t('more.theme')}
            options={THEMES.map(value => ({
              value,
              label: t(`more.themes.${value}`),
            }))}
            chosen={preferences.theme}
            onChoose={theme => changePreferences({ theme })}
          />
        </Labelled>
      </Card>
    </Section>
  );
}

export function MoreScreen({ navigation }: TabProps<'More'>): ReactNode {
  const { t } = useWords();
  const { billing } = useServices();
  const me = useMe();
  const waiting = useQueuedWrites().length;
  return (
    <Screen title={t('tabs.More')} updatedAt={me.dataUpdatedAt}>
      <ReadBody read={me} header={<SyncNotice />}>
        {user => (
          <>
            <AccountCard user={user} />
            <RowGroup>
              <MenuRow
                icon="purchases"
                label={t('purchases.title')}
                detail={
                  waiting > 0
                    ? t('more.writesWaiting', { count: waiting })
                    : undefined
                }
                onPress={() => navigation.navigate('Purchases')}
              />
              <MenuRow
                icon="automation"
                label={t('automation.title')}
                onPress={() => navigation.navigate('Automation')}
              />
              <MenuRow
                icon="bell"
                label={t('notifications.title')}
                onPress={() => navigation.navigate('Notifications')}
              />
              {billing && (
                <MenuRow
                  icon="subscription"
                  label={t('subscription.title')}
                  onPress={() => navigation.navigate('Subscription')}
                />
              )}
            </RowGroup>
            <Display />
            <SignInMethods user={user} />
            <Column gap="xs">
              <LeaveButton leaving="signOut" variant="danger" />
              <LeaveButton leaving="signOutEverywhere" variant="text" />
              <LeaveButton leaving="deleteAccount" variant="dangerText" />
            </Column>
            <Text variant="small" ink="second" align="center">
              {t('access.independence')}
            </Text>
          </>
        )}
      </ReadBody>
    </Screen>
  );
}
