import { MAX_ANSWER_LENGTH, type CaseDetail } from '@margenfox/contract';
import { useState, type ReactNode } from 'react';
import { Button } from '../../../design-system/components/Button';
import { Field } from '../../../design-system/components/Field';
import { Text } from '../../../design-system/components/Text';
import { Card } from '../../../design-system/surfaces/Card';
import { useCaseStep, useFileInSellerCentral } from '../../../hooks/cases';
import { useOnline } from '../../../hooks/requests';
import { useWords } from '../../../hooks/useWords';
import { DiscardGuard } from '../../elements/DiscardGuard';
import { NumberButton } from './OtherActions';

interface Props {
  detail: CaseDetail;
}

/** Where no case desk is set up, the seller takes claims and answers to Amazon. */
export function FileYourself({ detail }: Props): ReactNode {
  const { t } = useWords();
  const isOnline = useOnline();
  const file = useFileInSellerCentral(detail.id);
  const markSent = useCaseStep(detail.id, 'sent');
  return (
    <>
      <Button
        icon="copy"
        label={t('cases.copyAndOpen')}
        disabled={!isOnline}
        busy={file.isPending}
        onPress={file.mutate}
      />
      {detail.externalCaseId ? (
        <Button
          variant="outline"
          label={t('cases.markSent')}
          disabled={!isOnline}
          busy={markSent.isPending}
          onPress={() => markSent.mutate({})}
        />
      ) : (
        <NumberButton detail={detail} variant="outline" />
      )}
    </>
  );
}

export function AnswerForm({ detail }: Props): ReactNode {
  const { t } = useWords();
  const isOnline = useOnline();
  const answer = useCaseStep(detail.id, 'messages');
  const [body, setBody] = useState('');
  const hasText = body.trim() !== '';
  return (
    <Card>
      {detail.lastMessage?.author === 'marketplace' && (
        <>
          <Text variant="strong" role="heading">
            {t('cases.amazonAsks')}
          </Text>
          <Text ink="second" numberOfLines={8}>
            {detail.lastMessage.body}
          </Text>
        </>
      )}
      <Field
        label={t('cases.yourAnswer')}
        value={body}
        onChangeText={setBody}
        maxLength={MAX_ANSWER_LENGTH}
        multiline
      />
      <Button
        label={t('cases.sendAnswer')}
        disabled={!hasText || !isOnline}
        busy={answer.isPending}
        onPress={() => answer.mutate({ body })}
      />
      <DiscardGuard hasChanges={hasText} />
    </Card>
  );
}

export function FollowUp({ detail }: Props): ReactNode {
  const { t, format } = useWords();
  const isOnline = useOnline();
  const followUp = useCaseStep(detail.id, 'follow-up');
  return (
    <Card>
      <Text variant="strong" role="heading">
        {t('cases.shortfall', { amount: format.euros(detail.shortfall) })}
      </Text>
      <Button
        label={t('cases.askForRest')}
        disabled={!isOnline}
        busy={followUp.isPending}
        onPress={() => followUp.mutate({})}
      />
      <Text variant="small" ink="second">
        {detail.followUp}
      </Text>
    </Card>
  );
}
