import { useState, type ReactNode } from 'react';
import { Button } from '../../../design-system/components/Button';
import { useWords } from '../../../hooks/useWords';
import { CountedInChoice } from '../../elements/CountedInChoice';
import { MatchChoices, wordMatch } from '../../elements/MatchChoices';
import { ProductLine } from '../../elements/ProductLine';
import { Sheet } from '../../elements/Sheet';
import type { Calculator } from './useCalculator';

/** The product behind the identifier. Where an EAN has several, the picker opens by itself. */
export function FoundProduct({
  calculator,
}: {
  calculator: Calculator;
}): ReactNode {
  const words = useWords();
  const { t } = words;
  const { matches, product, entry, change } = calculator;
  const [isPicking, setPicking] = useState(true);
  const hasSeveral = matches.length > 1;

  function pick(asin: string): void {
    change({ asin, countedIn: null });
    setPicking(false);
  }

  return (
    <>
      {product && (
        <ProductLine product={product} facts={wordMatch(words, product)} />
      )}
      {hasSeveral && (
        <Button
          variant="outline"
          label={t(
            product ? 'calculator.otherProduct' : 'calculator.chooseProduct',
          )}
          onPress={() => setPicking(true)}
        />
      )}
      {product && product.packSize > 1 && (
        <CountedInChoice
          label={t('calculator.priceIsFor')}
          packSize={product.packSize}
          countedIn={entry.countedIn}
          onChoose={countedIn => change({ countedIn })}
        />
      )}
      {hasSeveral && isPicking && (
        <Sheet
          title={t('calculator.whichProduct')}
          onClose={() => setPicking(false)}
        >
          <MatchChoices matches={matches} chosen={entry.asin} onChoose={pick} />
        </Sheet>
      )}
    </>
  );
}
