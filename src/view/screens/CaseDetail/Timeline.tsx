import type { CaseMessage } from '@margenfox/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../../design-system/components/Badge';
import { IconTile } from '../../../design-system/components/IconTile';
import { Column, Row } from '../../../design-system/components/Layout';
import { Text } from '../../../design-system/components/Text';
import type { IconName } from '../../../design-system/icons/Icon';
import { Card, Section } from '../../../design-system/surfaces/Card';
import { useTheme } from '../../../design-system/theme';
import { space } from '../../../design-system/tokens/spacing';
import { useWords } from '../../../hooks/useWords';

const ICONS: Record<CaseMessage['author'], IconName> = {
  seller: 'user',
  service: 'automation',
  marketplace: 'store',
};

function Entry({
  message,
  isLast,
}: {
  message: CaseMessage;
  isLast: boolean;
}): ReactNode {
  const { colors } = useTheme();
  const { t, format } = useWords();
  return (
    <Row gap="md" align="stretch">
      <Column align="center">
        <IconTile
          icon={ICONS[message.author]}
          status={isLast ? 'warning' : 'success'}
          size={30}
        />
        {!isLast && (
          <View
            style={[styles.line, { backgroundColor: colors.strongBorder }]}
          />
        )}
      </Column>
      <Column fill gap="xs" style={[styles.entry, !isLast && styles.followed]}>
        <Row wrap justify="space-between">
          <Text variant="title">{t(`cases.authors.${message.author}`)}</Text>
          {message.sent ? (
            <Text variant="small" ink="third">
              {format.time(message.at)}
            </Text>
          ) : (
            <Badge status="neutral" label={t('cases.notSent')} />
          )}
        </Row>
        <Text ink="second" selectable>
          {message.body}
        </Text>
      </Column>
    </Row>
  );
}

export function Timeline({ messages }: { messages: CaseMessage[] }): ReactNode {
  const { t } = useWords();
  return (
    <Section title={t('cases.timeline')}>
      <Card>
        <Column>
          {messages.map(message => (
            <Entry
              key={message.id}
              message={message}
              isLast={message === messages.at(-1)}
            />
          ))}
        </Column>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1, width: 2 },
  entry: { paddingTop: space.xs },
  followed: { paddingBottom: space.lg },
});
