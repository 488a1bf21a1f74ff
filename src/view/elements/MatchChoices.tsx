import type { Match } from '@margenfox/contract';
import type { ReactNode } from 'react';
import { Column } from '../../design-system/components/Layout';
import { ChoiceRow } from '../../design-system/components/Rows';
import { Thumbnail } from '../../design-system/components/Thumbnail';
import { useWords, type Words } from '../../hooks/useWords';
import type { KnownProduct } from '../../navigation/routes';
import { joinFacts } from '../../shared/utils/format';

export function wordMatch(
  { t }: Words,
  { asin, packSize }: KnownProduct,
): string {
  return joinFacts(
    asin,
    packSize !== null && t('calculator.packSize', { count: packSize }),
  );
}

interface Props {
  matches: Match[];
  chosen: string | null;
  onChoose(asin: string): void;
}

export function MatchChoices({ matches, chosen, onChoose }: Props): ReactNode {
  const words = useWords();
  return (
    <Column gap="sm" role="radiogroup">
      {matches.map(match => (
        <ChoiceRow
          key={match.asin}
          start={<Thumbnail url={match.imageUrl} />}
          label={match.title}
          detail={wordMatch(words, match)}
          chosen={match.asin === chosen}
          onPress={() => onChoose(match.asin)}
        />
      ))}
    </Column>
  );
}
