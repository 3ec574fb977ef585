import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import styled from 'styled-components/native/core';
import { useFormatter } from '../../../auth/useFormatter';
import { useRunAction } from '../../../components/errors';
import { ProductScanner } from '../../../components/stock/ProductScanner';
import { Card } from '../../../components/ui/Card';
import { Notice } from '../../../components/ui/Notice';
import { QuantityStepper } from '../../../components/ui/QuantityStepper';
import { Sheet } from '../../../components/ui/Sheet';
import { Row } from '../../../components/ui/Stack';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useAnnouncement } from '../../../components/ui/useAnnouncement';
import type { ProductRead } from '../../../http/generated';
import { useToggle } from '../../../state/useToggle';
import type { OpenCount } from '../useOpenCount';
import { CountLineForm } from './CountLineForm';
import { ReservedNotice } from './ReservedNotice';

/** Stays open: each scan adds one unit, and the last product's quantity can be corrected. */
export function CountScanner({ count }: { count: OpenCount }): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useFormatter();
  const runAction = useRunAction();
  const lineSheet = useToggle();
  const [product, setProduct] = useState<ProductRead>();
  const line = count.lines.find(({ productId }) => productId === product?.id);
  useAnnouncement(line && `${line.name}: ${formatQuantity(line.counted)}`);

  async function addUnit(scannedProduct: ProductRead): Promise<void> {
    // The camera keeps running behind the quantity form.
    if (lineSheet.isOpen) {
      return;
    }
    setProduct(scannedProduct);
    if (count.canCount(scannedProduct.id)) {
      await count.addToCounted(scannedProduct, 1);
    }
  }

  return (
    <>
      <ProductScanner hint={t('counts.scanHint')} onFind={addUnit}>
        {product && !count.canCount(product.id) && (
          <Notice tone="danger" text={t('counts.full')} />
        )}
        {product && line && (
          <Card>
            <Row gap="md">
              <EditTarget onPress={lineSheet.open}>
                <Text variant="value" numberOfLines={2}>
                  {line.name}
                </Text>
                <Text variant="action" color="primary">
                  {t('counts.typeQuantity')}
                </Text>
              </EditTarget>
              <QuantityStepper
                name={line.name}
                valueText={formatQuantity(line.counted)}
                onStep={step =>
                  runAction(() => count.addToCounted(product, step))
                }
              />
            </Row>
            <ReservedNotice product={product} />
          </Card>
        )}
      </ProductScanner>
      {product && (
        <Sheet
          isOpen={lineSheet.isOpen}
          onClose={lineSheet.close}
          title={product.name}
        >
          <CountLineForm
            productId={product.id}
            count={count}
            onDone={lineSheet.close}
          />
        </Sheet>
      )}
    </>
  );
}

const EditTarget = styled(Touchable)`
  flex: 1;
  min-height: ${({ theme }) => theme.size.target}px;
  justify-content: center;
`;
