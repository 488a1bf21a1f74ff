import { automationChangeSchema, MAX_DAILY_LIMIT } from '@margenfox/contract';
import { useState, type ReactNode } from 'react';
import { Banner } from '../../../design-system/components/Banner';
import { BillRow } from '../../../design-system/components/Bill';
import { SwitchRow } from '../../../design-system/components/Rows';
import { Text } from '../../../design-system/components/Text';
import { Card, RowGroup } from '../../../design-system/surfaces/Card';
import { useToast } from '../../../design-system/surfaces/Toast';
import { useCasesSummary } from '../../../hooks/cases';
import { useOnline } from '../../../hooks/requests';
import { useAutomation, useSaveAutomation } from '../../../hooks/settings';
import { useWords } from '../../../hooks/useWords';
import { readTypedCount } from '../../../shared/utils/typedCount';
import { ReadBody } from '../../elements/ReadBody';
import { DiscardGuard } from '../../elements/DiscardGuard';
import { Screen } from '../../elements/Screen';
import { StepperField } from '../../elements/StepperField';

/** The toggle and the limit are saved together, since saving opens cases at once. */
export function AutomationScreen(): ReactNode {
  const { t } = useWords();
  const read = useAutomation();
  const saving = useSaveAutomation();
  const filedBy = useCasesSummary().data?.filedBy;
  const isOnline = useOnline();
  const toast = useToast();

  const [edits, setEdits] = useState<{
    isOn?: boolean;
    limitText?: string;
  } | null>(null);
  const isOn = edits?.isOn ?? read.data?.autoOpenApproved ?? false;
  const limitText = edits?.limitText ?? String(read.data?.dailyLimit ?? '');
  const change = automationChangeSchema.safeParse({
    autoOpenApproved: isOn,
    dailyLimit: readTypedCount(limitText),
  }).data;

  function onSuccess(): void {
    setEdits(null);
    toast({ text: t('common.saved') });
  }

  return (
    <Screen title={t('automation.title')} updatedAt={read.dataUpdatedAt}>
      <ReadBody
        read={read}
        skeleton={[100, 180]}
        mainAction={{
          label: t('common.save'),
          disabled: !edits || !change || !isOnline,
          busy: saving.isPending,
          onPress: () => change && saving.mutate(change, { onSuccess }),
        }}
      >
        {({ usedToday, dailyLimit }) => (
          <>
            {filedBy === 'seller' && (
              <Banner status="info" text={t('losses.onlyPrepared')} />
            )}
            <RowGroup>
              <SwitchRow
                icon="automation"
                label={t('automation.autoOpen')}
                detail={t('automation.autoOpenText')}
                value={isOn}
                onChange={value => setEdits({ ...edits, isOn: value })}
              />
            </RowGroup>
            <Card>
              <StepperField
                label={t('automation.limit')}
                value={limitText}
                onChangeText={text => setEdits({ ...edits, limitText: text })}
                error={
                  change
                    ? undefined
                    : t('automation.limitRange', { max: MAX_DAILY_LIMIT })
                }
                min={0}
                max={MAX_DAILY_LIMIT}
              />
              <BillRow
                label={t('automation.usedToday')}
                value={t('automation.usedOf', {
                  used: usedToday,
                  limit: dailyLimit,
                })}
              />
              <Text variant="small" ink="second">
                {t('automation.limitText')}
              </Text>
            </Card>
          </>
        )}
      </ReadBody>
      <DiscardGuard hasChanges={edits !== null} />
    </Screen>
  );
}
