import {
  feesOf,
  type MarketQuote,
  type Outcome,
  type PricedMarket,
} from '@margenfox/contract';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Column, Row } from '../../../design-system/components/Layout';
import { Text } from '../../../design-system/components/Text';
import { Touchable } from '../../../design-system/components/Touchable';
import { useTheme } from '../../../design-system/theme';
import { space, TOUCH_SIZE } from '../../../design-system/tokens/spacing';
import { useWords } from '../../../hooks/useWords';
import { joinFacts } from '../../../shared/utils/format';
import { profitInk } from '../../elements/profitInk';

function Figures({
  quote,
  outcome,
}: {
  quote: PricedMarket;
  outcome: Outcome | null;
}): ReactNode {
  const { t, format } = useWords();
  const { profit = null, margin = null, roi = null } = outcome ?? {};
  return (
    <>
      <Column fill>
        <Text variant="small" ink="second">
          {t('calculator.priceAndFees', {
            price: format.euros(quote.salePrice),
            fees: format.euros(feesOf(quote)),
          })}
        </Text>
        <Text variant="small">
          {t('calculator.marginAndRoi', {
            margin: format.percent(margin),
            roi: format.percent(roi),
          })}
        </Text>
      </Column>
      <Column align="flex-end">
        <Text variant="amount" ink={profitInk(profit)}>
          {format.euros(profit)}
        </Text>
        <Text variant="caption" ink="third">
          {t('figures.profit')}
        </Text>
      </Column>
    </>
  );
}

interface Props {
  quote: MarketQuote;
  outcome: Outcome | null;
  isBest: boolean;
  onOpen(): void;
}

export function MarketRow({
  quote,
  outcome,
  isBest,
  onOpen,
}: Props): ReactNode {
  const { colors } = useTheme();
  const { t, format } = useWords();

  const row = (
    <Row style={[styles.row, isBest && { backgroundColor: colors.selected }]}>
      <Column style={styles.market}>
        <Text variant="button">{quote.market}</Text>
        {isBest && (
          <Text variant="caption" ink="warning">
            {t('calculator.best')}
          </Text>
        )}
      </Column>
      {quote.status === 'ok' ? (
        <Figures quote={quote} outcome={outcome} />
      ) : (
        <Column fill>
          <Text ink="second">
            {joinFacts(
              quote.salePrice && format.euros(quote.salePrice),
              t(`calculator.statuses.${quote.status}`),
            )}
          </Text>
        </Column>
      )}
      {quote.status === 'waiting' && (
        <ActivityIndicator color={colors.ink.link} />
      )}
    </Row>
  );
  return quote.salePrice ? (
    <Touchable accessibilityHint={t('calculator.opensBill')} onPress={onOpen}>
      {row}
    </Touchable>
  ) : (
    <Column accessible>{row}</Column>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: TOUCH_SIZE + 2,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  market: { minWidth: 28 },
});
