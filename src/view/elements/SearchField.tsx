import { useState, type ReactNode } from 'react';
import { useDebouncedCallback } from 'use-debounce';
import { Input } from '../../design-system/components/Field';
import { IconButton } from '../../design-system/components/IconButton';
import { useWords } from '../../hooks/useWords';

const TYPING_PAUSE_MS = 250;

export function SearchField({
  label,
  onSearch,
}: {
  label: string;
  onSearch(search: string): void;
}): ReactNode {
  const { t } = useWords();
  const [text, setText] = useState('');
  const search = useDebouncedCallback(onSearch, TYPING_PAUSE_MS);

  function change(typed: string): void {
    setText(typed);
    search(typed.trim());
  }

  return (
    <Input
      icon="search"
      label={label}
      placeholder={label}
      value={text}
      onChangeText={change}
      maxLength={200}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      end={
        text !== '' && (
          <IconButton
            variant="plain"
            icon="close"
            label={t('common.clearSearch')}
            onPress={() => change('')}
          />
        )
      }
    />
  );
}
