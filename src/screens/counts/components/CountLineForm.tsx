import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';
import { useProduct } from '../../../api/stock/hooks';
import { useRunAction } from '../../../components/errors';
import { FormNumberField } from '../../../components/form/FormNumberField';
import { SheetForm } from '../../../components/form/SheetForm';
import { useZodForm } from '../../../components/form/useZodForm';
import { QueryView } from '../../../components/QueryView';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { Skeleton } from '../../../components/ui/Skeleton';
import { requiredQuantity } from '../../../domain/validation';
import type { OpenCount } from '../useOpenCount';
import { ReservedNotice } from './ReservedNotice';

const lineSchema = z.object({ counted: requiredQuantity });

interface CountLineFormProps {
  productId: string;
  count: OpenCount;
  onDone(): void;
}

export function CountLineForm({
  productId,
  count,
  onDone,
}: CountLineFormProps): ReactNode {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const query = useProduct(productId);
  const line = count.lines.find(candidate => candidate.productId === productId);
  const form = useZodForm(lineSchema, { counted: line?.counted ?? null });

  if (!count.canCount(productId)) {
    return <Notice tone="danger" text={t('counts.full')} />;
  }
  return (
    <>
      <QueryView query={query} skeleton={<Skeleton cardCount={1} />}>
        {product => (
          <SheetForm
            form={form}
            submitLabel={t('counts.saveLine')}
            onSubmit={({ counted }) =>
              count.setCounted(product, counted).then(onDone)
            }
          >
            <ReservedNotice product={product} />
            <FormNumberField
              form={form}
              name="counted"
              kind="quantity"
              variant="screenTitle"
              label={t('counts.counted')}
              hint={product.sku}
              autoFocus
            />
          </SheetForm>
        )}
      </QueryView>
      {line && (
        <Button
          variant="danger"
          isCompact
          label={t('counts.removeLine')}
          onPress={() => {
            onDone();
            runAction(() => count.removeLine(productId));
          }}
        />
      )}
    </>
  );
}
