import { grossOf } from '@margenfox/contract';
import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { Input, Labelled } from '../../../design-system/components/Field';
import { Column, Row } from '../../../design-system/components/Layout';
import { Segments } from '../../../design-system/components/Segments';
import { Text } from '../../../design-system/components/Text';
import { Touchable } from '../../../design-system/components/Touchable';
import { space } from '../../../design-system/tokens/spacing';
import { useWords } from '../../../hooks/useWords';
import {
  changePreferences,
  usePreferences,
} from '../../../shared/services/preferences';
import { Sheet } from '../../elements/Sheet';
import { VatRateChips } from '../../elements/VatRateChips';
import type { Calculator } from './useCalculator';

const BASES = ['net', 'gross'] as const;

/** Both amounts. A tap changes the VAT rate between them. */
function BothAmounts({ calculator }: { calculator: Calculator }): ReactNode {
  const { t, format } = useWords();
  const { netPrice, vatRate } = calculator;
  const [isChoosing, setChoosing] = useState(false);

  function choose(rate: string): void {
    calculator.change({ vatRate: rate });
    setChoosing(false);
  }

  return (
    <>
      <Touchable onPress={() => setChoosing(true)} style={styles.amounts}>
        <Row wrap justify="space-between">
          <Text variant="small" ink="second">
            {netPrice !== null &&
              t('calculator.bothAmounts', {
                net: format.euros(netPrice),
                gross: format.euros(grossOf(netPrice, vatRate)),
              })}
          </Text>
          <Text variant="label" ink="link">
            {t('calculator.vatAt', { rate: format.rate(vatRate) })}
          </Text>
        </Row>
      </Touchable>
      {isChoosing && (
        <Sheet
          title={t('calculator.purchaseVat')}
          onClose={() => setChoosing(false)}
        >
          <VatRateChips rate={vatRate} onChoose={choose} />
        </Sheet>
      )}
    </>
  );
}

export function PriceField({
  calculator,
  inputRef,
}: {
  calculator: Calculator;
  inputRef: Ref<TextInput>;
}): ReactNode {
  const { t } = useWords();
  const basis = usePreferences(preferences => preferences.priceBasis);
  const labelling = {
    label: t('calculator.price'),
    error: calculator.priceFault
      ? t(`faults.${calculator.priceFault}`)
      : undefined,
  };
  return (
    <Column>
      <Labelled {...labelling}>
        <Row>
          <Column fill>
            <Input
              {...labelling}
              ref={inputRef}
              value={calculator.entry.priceText}
              onChangeText={priceText => calculator.change({ priceText })}
              inputMode="decimal"
              selectTextOnFocus
            />
          </Column>
          <Column fill>
            <Segments
              label={t('calculator.priceBasis')}
              options={BASES.map(value => ({
                value,
                label: t(`calculator.${value}`),
              }))}
              chosen={basis}
              onChoose={priceBasis => changePreferences({ priceBasis })}
            />
          </Column>
        </Row>
      </Labelled>
      <BothAmounts calculator={calculator} />
    </Column>
  );
}

const styles = StyleSheet.create({ amounts: { marginBottom: -space.md } });
