import { providerSchema } from '@margenfox/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../design-system/components/Banner';
import { Button } from '../../../design-system/components/Button';
import { Column, Row, Rule } from '../../../design-system/components/Layout';
import { ProviderButton } from '../../../design-system/components/ProviderButton';
import { Text } from '../../../design-system/components/Text';
import { Logo } from '../../../design-system/logo/Logo';
import { Card } from '../../../design-system/surfaces/Card';
import { space } from '../../../design-system/tokens/spacing';
import { useWebPages } from '../../../hooks/account';
import { useSignIn, type SignIn } from '../../../hooks/useSignIn';
import { useWords } from '../../../hooks/useWords';
import { Body } from '../../elements/Body';
import { BareScreen } from '../../elements/Screen';
import { PasswordForm } from './PasswordForm';

/** Keeps the sign-in button above the keyboard. */
const ROOM_BELOW_FIELD = 110;

function Providers({ signIn }: { signIn: SignIn }): ReactNode {
  const { t } = useWords();
  return (
    <>
      <Row gap="md">
        <Column fill>
          <Rule />
        </Column>
        <Text variant="small" ink="third">
          {t('access.or')}
        </Text>
        <Column fill>
          <Rule />
        </Column>
      </Row>
      <Row wrap>
        {providerSchema.options.map(provider => (
          <ProviderButton
            key={provider}
            provider={provider}
            label={t('access.continueWith', {
              provider: t(`access.providers.${provider}`),
            })}
            busy={signIn.busyWith === provider}
            onPress={() => signIn.withProvider(provider)}
          />
        ))}
      </Row>
    </>
  );
}

export function SignInScreen(): ReactNode {
  const { t } = useWords();
  const signIn = useSignIn();
  const openPage = useWebPages();
  return (
    <BareScreen>
      <Body roomBelowField={ROOM_BELOW_FIELD}>
        <Column gap="sm" style={styles.brand}>
          <Logo />
          <Text variant="label" ink="second" align="center">
            {t('access.tagline')}
          </Text>
        </Column>

        <Card style={styles.card}>
          {signIn.failure && (
            <Banner status="error" text={t(`failure.${signIn.failure}`)} />
          )}
          {signIn.hasExpired && !signIn.failure && (
            <Banner status="warning" text={t('failure.sessionEnded')} />
          )}
          <PasswordForm signIn={signIn} />
          <Button
            variant="text"
            label={t('access.forgotPassword')}
            onPress={() => openPage('reset-password')}
          />
          <Providers signIn={signIn} />
        </Card>

        <Column>
          <Text ink="second" align="center">
            {t('access.accountRequired')}
          </Text>
          <Button
            variant="text"
            icon="external"
            label={t('access.signUp')}
            onPress={() => openPage('sign-up')}
          />
          <Text variant="small" ink="second" align="center">
            {t('access.independence')}
          </Text>
        </Column>
      </Body>
    </BareScreen>
  );
}

const styles = StyleSheet.create({
  brand: { marginVertical: space.lg },
  card: { borderRadius: 28, padding: 20 },
});
