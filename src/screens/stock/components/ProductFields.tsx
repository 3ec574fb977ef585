import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FormNumberField } from '../../../components/form/FormNumberField';
import { FormTextField } from '../../../components/form/FormTextField';
import { ScannerSheet } from '../../../components/scanner/ScannerSheet';
import { Card } from '../../../components/ui/Card';
import { IconButton } from '../../../components/ui/IconButton';
import { useToggle } from '../../../state/useToggle';
import type { ProductForm } from '../productForm';

export function ProductFields({ form }: { form: ProductForm }): ReactNode {
  const { t } = useTranslation();
  const scanner = useToggle();
  return (
    <>
      <Card>
        <FormTextField
          form={form}
          name="name"
          nextField="sku"
          label={t('stock.fields.name')}
        />
        <FormTextField
          form={form}
          name="sku"
          nextField="barcode"
          label={t('stock.fields.sku')}
          hint={t('stock.skuHint')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <FormTextField
          form={form}
          name="barcode"
          nextField="priceCents"
          label={t('stock.fields.barcode')}
          placeholder={t('stock.optional')}
          autoCapitalize="none"
          autoCorrect={false}
          trailing={
            <IconButton
              icon={ScanLine}
              variant="plain"
              label={t('stock.scanBarcode')}
              onPress={scanner.open}
            />
          }
        />
      </Card>
      <Card>
        <FormNumberField
          form={form}
          name="priceCents"
          nextField="minQty"
          kind="money"
          label={t('stock.fields.priceCents')}
        />
        <FormNumberField
          form={form}
          name="minQty"
          kind="quantity"
          label={t('stock.fields.minQty')}
          hint={t('stock.minQtyHint')}
        />
      </Card>
      <ScannerSheet
        isOpen={scanner.isOpen}
        onClose={scanner.close}
        title={t('stock.scanBarcode')}
        hint={t('stock.scanProductHint')}
        onScan={code =>
          form.setValue('barcode', code, {
            shouldDirty: true,
            shouldValidate: true,
          })
        }
      />
    </>
  );
}
