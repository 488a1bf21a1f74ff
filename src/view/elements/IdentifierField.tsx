import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Field, type InputProps } from '../../design-system/components/Field';
import { IconButton } from '../../design-system/components/IconButton';
import { useWords } from '../../hooks/useWords';
import type { StackRoutes } from '../../navigation/routes';

type Props = Omit<InputProps, 'label'> & {
  screen: StackRoutes['Scanner']['openedBy'];
};

/** A scan comes back as the `scan` parameter of the named screen. */
export function IdentifierField({ screen, ...input }: Props): ReactNode {
  const { t } = useWords();
  const navigation = useNavigation();
  return (
    <Field
      {...input}
      label={t('calculator.identifier')}
      autoCapitalize="characters"
      autoCorrect={false}
      autoComplete="off"
      selectTextOnFocus
      end={
        <IconButton
          variant="filled"
          icon="scan"
          label={t('scanner.scan')}
          onPress={() => navigation.navigate('Scanner', { openedBy: screen })}
        />
      }
    />
  );
}
