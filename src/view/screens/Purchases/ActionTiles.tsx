import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Banner } from '../../../design-system/components/Banner';
import type { Action } from '../../../design-system/components/Button';
import { IconTile } from '../../../design-system/components/IconTile';
import { Row } from '../../../design-system/components/Layout';
import { MenuRow } from '../../../design-system/components/Rows';
import { Text } from '../../../design-system/components/Text';
import type { IconName } from '../../../design-system/icons/Icon';
import { Card, RowGroup } from '../../../design-system/surfaces/Card';
import { space } from '../../../design-system/tokens/spacing';
import { TIGHT_FONT_SCALE } from '../../../design-system/tokens/typography';
import { useImportInvoice } from '../../../hooks/imports';
import { useWords } from '../../../hooks/useWords';
import type { Pickers } from '../../../services/pickers';
import { Sheet } from '../../elements/Sheet';

function Tile({
  icon,
  label,
  onPress,
}: Action & { icon: IconName }): ReactNode {
  return (
    <Card onPress={onPress} style={styles.tile}>
      <IconTile icon={icon} />
      <Text
        variant="label"
        align="center"
        maxFontSizeMultiplier={TIGHT_FONT_SCALE}
      >
        {label}
      </Text>
    </Card>
  );
}

export function ActionTiles(): ReactNode {
  const { t } = useWords();
  const navigation = useNavigation();
  const [isChoosing, setChoosing] = useState(false);
  const invoice = useImportInvoice(({ id, repeated }) =>
    navigation.navigate('ImportReview', { id, repeated }),
  );

  function importFrom(source: keyof Pickers): void {
    setChoosing(false);
    invoice.from(source);
  }

  return (
    <>
      <Row align="stretch">
        <Tile
          icon="add"
          label={t('purchases.add')}
          onPress={() => navigation.navigate('PurchaseEdit', {})}
        />
        <Tile
          icon="document"
          label={t('imports.importInvoice')}
          onPress={() => setChoosing(true)}
        />
        <Tile
          icon="mail"
          label={t('imports.orderMail')}
          onPress={() => navigation.navigate('OrderMail')}
        />
      </Row>
      {invoice.isUploading && (
        <Banner status="info" icon="sync" text={t('imports.uploading')} />
      )}
      {isChoosing && (
        <Sheet
          title={t('imports.importInvoice')}
          onClose={() => setChoosing(false)}
        >
          <RowGroup>
            <MenuRow
              icon="document"
              label={t('imports.fromFile')}
              detail={t('imports.fromFileText')}
              onPress={() => importFrom('file')}
            />
            <MenuRow
              icon="camera"
              label={t('imports.fromCamera')}
              onPress={() => importFrom('camera')}
            />
            <MenuRow
              icon="photos"
              label={t('imports.fromLibrary')}
              onPress={() => importFrom('library')}
            />
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.sm,
    paddingHorizontal: space.xs,
  },
});
