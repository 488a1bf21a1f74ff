import type { ReactNode } from 'react';
import { Field, type InputProps } from '../../design-system/components/Field';
import { IconButton } from '../../design-system/components/IconButton';
import { Row } from '../../design-system/components/Layout';
import { useWords } from '../../hooks/useWords';
import { readTypedCount } from '../../shared/utils/typedCount';

interface Props extends InputProps {
  value: string;
  onChangeText(text: string): void;
  min: number;
  max: number;
}

export function StepperField({ min, max, ...input }: Props): ReactNode {
  const { t } = useWords();
  const count = readTypedCount(input.value) ?? min - 1;
  const step = (by: number) =>
    input.onChangeText(String(Math.min(Math.max(count + by, min), max)));
  return (
    <Field
      {...input}
      inputMode="numeric"
      selectTextOnFocus
      end={
        <Row gap="xs">
          <IconButton
            icon="subtract"
            label={t('common.fewer')}
            disabled={count <= min}
            onPress={() => step(-1)}
          />
          <IconButton
            icon="add"
            label={t('common.oneMore')}
            disabled={count >= max}
            onPress={() => step(1)}
          />
        </Row>
      }
    />
  );
}
