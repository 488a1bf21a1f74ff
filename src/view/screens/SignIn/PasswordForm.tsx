import { zodResolver } from '@hookform/resolvers/zod';
import { credentialsSchema } from '@margenfox/contract';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../../design-system/components/Button';
import { Field } from '../../../design-system/components/Field';
import { IconButton } from '../../../design-system/components/IconButton';
import type { SignIn } from '../../../hooks/useSignIn';
import { useTextField } from '../../../hooks/useTextField';
import { useWords } from '../../../hooks/useWords';

export function PasswordForm({ signIn }: { signIn: SignIn }): ReactNode {
  const { t } = useWords();
  const form = useForm({
    resolver: zodResolver(credentialsSchema),
    defaultValues: { email: '', password: '' },
  });
  const email = useTextField(form.control, 'email');
  const password = useTextField(form.control, 'password');
  const [isRevealed, setRevealed] = useState(false);
  const { errors } = form.formState;
  const submit = () => form.handleSubmit(signIn.withPassword)();

  return (
    <>
      <Field
        {...email}
        label={t('access.email')}
        error={errors.email && t('access.emailForm')}
        icon="mail"
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <Field
        {...password}
        label={t('access.password')}
        error={errors.password && t('access.passwordMissing')}
        icon="lock"
        secureTextEntry={!isRevealed}
        autoComplete="current-password"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submit}
        end={
          <IconButton
            variant="plain"
            icon={isRevealed ? 'hide' : 'show'}
            label={t(
              isRevealed ? 'access.hidePassword' : 'access.showPassword',
            )}
            onPress={() => setRevealed(!isRevealed)}
          />
        }
      />
      <Button
        variant="main"
        label={t('access.signIn')}
        busy={signIn.busyWith === 'login'}
        onPress={submit}
      />
    </>
  );
}
