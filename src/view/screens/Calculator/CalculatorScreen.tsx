import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import type { TextInput } from 'react-native';
import { Button } from '../../../design-system/components/Button';
import { Column } from '../../../design-system/components/Layout';
import { Card } from '../../../design-system/surfaces/Card';
import { useWords } from '../../../hooks/useWords';
import type { TabProps } from '../../../navigation/routes';
import { Body } from '../../elements/Body';
import { IdentifierField } from '../../elements/IdentifierField';
import { BareScreen, Header } from '../../elements/Screen';
import { FoundProduct } from './FoundProduct';
import { PriceField } from './PriceField';
import { Results } from './Results';
import { useCalculator } from './useCalculator';

/** From the price's caret down to the results, which stay above the keyboard with it. */
const ABOVE_RESULTS = 76;
/** With more below it, the price itself would be pushed off a small phone. */
const MOST_RESULTS_HEIGHT = 260;

/** A field cannot take the focus until the scanner's screen has gone. */
const FOCUS_AFTER_MS = 200;

export function CalculatorScreen({
  navigation,
  route,
}: TabProps<'Calculator'>): ReactNode {
  const { t } = useWords();
  const calculator = useCalculator();
  const priceInput = useRef<TextInput>(null);
  const [resultsHeight, setResultsHeight] = useState(0);
  const { draft, identifierFault } = calculator;

  const scan = route.params?.scan;
  const startOver = useEffectEvent(calculator.startOver);
  // The keyboard would cover the picker of an EAN with several products.
  const focusPrice = useEffectEvent(
    () => calculator.matches.length <= 1 && priceInput.current?.focus(),
  );
  useEffect(() => {
    if (!scan) {
      return undefined;
    }
    startOver(scan.code);
    const focusing = setTimeout(
      () => scan.code && focusPrice(),
      FOCUS_AFTER_MS,
    );
    return () => clearTimeout(focusing);
  }, [scan]);

  return (
    <BareScreen>
      <Body
        roomBelowField={
          ABOVE_RESULTS + Math.min(resultsHeight, MOST_RESULTS_HEIGHT)
        }
        mainAction={{
          label: t('calculator.saveAsPurchase'),
          disabled: !draft,
          onPress: () =>
            draft && navigation.navigate('PurchaseEdit', { draft }),
        }}
      >
        <Header
          title={t('tabs.Calculator')}
          action={
            <Button
              variant="text"
              icon="purchases"
              label={t('purchases.title')}
              onPress={() => navigation.navigate('Purchases')}
            />
          }
        />
        <Card>
          <IdentifierField
            screen="Calculator"
            value={calculator.entry.identifierText}
            onChangeText={calculator.typeIdentifier}
            error={identifierFault ? t(`faults.${identifierFault}`) : undefined}
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => priceInput.current?.focus()}
          />
          <FoundProduct key={calculator.identifier} calculator={calculator} />
          <PriceField calculator={calculator} inputRef={priceInput} />
        </Card>
        <Column
          gap="md"
          onLayout={event => setResultsHeight(event.nativeEvent.layout.height)}
        >
          <Results calculator={calculator} />
        </Column>
      </Body>
    </BareScreen>
  );
}
