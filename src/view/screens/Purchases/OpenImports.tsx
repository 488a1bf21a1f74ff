import type { Import } from '@margenfox/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { MenuRow } from '../../../design-system/components/Rows';
import { RowGroup } from '../../../design-system/surfaces/Card';
import { useOpenImports } from '../../../hooks/imports';
import { useWords, type Words } from '../../../hooks/useWords';
import { joinFacts } from '../../../shared/utils/format';
import { SOURCE_ICONS } from '../../elements/PurchaseRow';

function wordState(
  { t }: Words,
  { state, failure, repeated, progress, lines }: Import,
): string {
  if (failure) {
    return t(`failure.${failure}`);
  }
  if (state === 'reading') {
    return t('imports.reading', { progress });
  }
  return repeated
    ? t('imports.repeated')
    : t('imports.linesToReview', {
        count: lines.filter(line => line.needsReview).length,
      });
}

/** Invoices and mails that are being read, have failed, or have lines to review. */
export function OpenImports(): ReactNode {
  const words = useWords();
  const { t, format } = words;
  const navigation = useNavigation();
  const imports = useOpenImports().data ?? [];
  if (imports.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      {imports.map(entry => (
        <MenuRow
          key={entry.id}
          icon={SOURCE_ICONS[entry.source]}
          status={entry.failure ? 'error' : 'warning'}
          label={joinFacts(
            t(`purchases.sources.${entry.source}`),
            entry.supplier ?? format.time(entry.createdAt),
          )}
          detail={wordState(words, entry)}
          onPress={() => navigation.navigate('ImportReview', { id: entry.id })}
        />
      ))}
    </RowGroup>
  );
}
