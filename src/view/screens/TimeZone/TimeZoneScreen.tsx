import { useState, type ReactNode } from 'react';
import { EmptyState } from '../../../design-system/components/EmptyState';
import { ChoiceRow } from '../../../design-system/components/Rows';
import {
  useNotificationSettings,
  useSaveNotificationSettings,
  useTimeZones,
} from '../../../hooks/settings';
import { useWords } from '../../../hooks/useWords';
import type { ScreenProps } from '../../../navigation/routes';
import { zoneName } from '../../../shared/utils/format';
import { ListBody } from '../../elements/ListBody';
import { Screen } from '../../elements/Screen';
import { SearchField } from '../../elements/SearchField';

/** The chosen zone first, then Europe, then the rest. */
function zonesToShow(
  zones: string[],
  chosen: string | undefined,
  search: string,
): string[] {
  const matching = zones.filter(zone =>
    zoneName(zone).toLowerCase().includes(search.toLowerCase()),
  );
  return [
    ...new Set([
      ...matching.filter(zone => zone === chosen),
      ...matching.filter(zone => zone.startsWith('Europe/')),
      ...matching,
    ]),
  ];
}

export function TimeZoneScreen({
  navigation,
}: ScreenProps<'TimeZone'>): ReactNode {
  const { t } = useWords();
  const [search, setSearch] = useState('');
  const zones = useTimeZones();
  const chosen = useNotificationSettings().data?.timeZone;
  const saving = useSaveNotificationSettings();
  const choose = (timeZone: string) =>
    saving.mutate({ timeZone }, { onSuccess: () => navigation.goBack() });

  return (
    <Screen title={t('notifications.timeZone')}>
      <ListBody
        read={zones}
        items={zonesToShow(zones.data ?? [], chosen, search)}
        keyOf={zone => zone}
        renderItem={zone => (
          <ChoiceRow
            label={zoneName(zone)}
            chosen={zone === chosen}
            onPress={() => choose(zone)}
          />
        )}
        header={
          <SearchField
            label={t('notifications.searchZone')}
            onSearch={setSearch}
          />
        }
        empty={
          <EmptyState
            icon="search"
            title={t('common.noMatch')}
            text={t('notifications.noZone')}
          />
        }
      />
    </Screen>
  );
}
