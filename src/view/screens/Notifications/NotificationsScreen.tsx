import { NOTIFICATION_TYPES, type NotificationType } from '@margenfox/contract';
import type { ReactNode } from 'react';
import { Banner } from '../../../design-system/components/Banner';
import { MenuRow, SwitchRow } from '../../../design-system/components/Rows';
import { Text } from '../../../design-system/components/Text';
import type { IconName } from '../../../design-system/icons/Icon';
import { RowGroup } from '../../../design-system/surfaces/Card';
import {
  useNotificationSettings,
  useSaveNotificationSettings,
} from '../../../hooks/settings';
import { useWords } from '../../../hooks/useWords';
import type { ScreenProps } from '../../../navigation/routes';
import { zoneName } from '../../../shared/utils/format';
import { ReadBody } from '../../elements/ReadBody';
import { Screen } from '../../elements/Screen';

const ICONS: Record<NotificationType, IconName> = {
  newSale: 'profit',
  caseReply: 'mail',
  reimbursed: 'reimbursement',
  tooLow: 'warning',
  dailySummary: 'chart',
};

function TypeSwitch({
  type,
  isOn,
}: {
  type: NotificationType;
  isOn: boolean;
}): ReactNode {
  const { t } = useWords();
  const saving = useSaveNotificationSettings();
  return (
    <SwitchRow
      icon={ICONS[type]}
      label={t(`notifications.types.${type}`)}
      value={saving.isPending ? Boolean(saving.variables[type]) : isOn}
      onChange={value => saving.mutate({ [type]: value })}
    />
  );
}

export function NotificationsScreen({
  navigation,
}: ScreenProps<'Notifications'>): ReactNode {
  const { t } = useWords();
  const read = useNotificationSettings();
  return (
    <Screen title={t('notifications.title')} updatedAt={read.dataUpdatedAt}>
      <ReadBody read={read} skeleton={[300, 64]}>
        {settings => (
          <>
            {settings.pushToken === null && (
              <Banner status="warning" text={t('notifications.notAllowed')} />
            )}
            <RowGroup>
              {NOTIFICATION_TYPES.map(type => (
                <TypeSwitch key={type} type={type} isOn={settings[type]} />
              ))}
            </RowGroup>
            <RowGroup>
              <MenuRow
                icon="globe"
                label={t('notifications.timeZone')}
                detail={zoneName(settings.timeZone)}
                onPress={() => navigation.navigate('TimeZone')}
              />
            </RowGroup>
            <Text variant="small" ink="second">
              {t('notifications.footnote')}
            </Text>
          </>
        )}
      </ReadBody>
    </Screen>
  );
}
