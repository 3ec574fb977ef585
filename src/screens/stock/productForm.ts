import { z } from 'zod/v3';
import type { Form } from '../../components/form/useZodForm';
import {
  nullableText,
  requiredCents,
  requiredQuantity,
  requiredText,
} from '../../domain/validation';

export const productSchema = z.object({
  name: requiredText,
  sku: requiredText,
  barcode: nullableText,
  priceCents: requiredCents,
  minQty: requiredQuantity,
});

export type ProductValues = z.output<typeof productSchema>;
export type ProductForm = Form<z.input<typeof productSchema>, ProductValues>;
