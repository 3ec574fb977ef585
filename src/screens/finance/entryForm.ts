import { z } from 'zod/v3';
import type { ChosenClient } from '../../components/clients/ClientPicker';
import { MAX_INSTALLMENT_COUNT } from '../../domain/financeEntries';
import {
  nullableText,
  positiveCents,
  requiredText,
} from '../../domain/validation';
import type { EntryKind } from '../../http/generated';

const installmentCountSchema = z
  .custom<number | null>()
  .pipe(
    z
      .number({ message: 'installmentCount' })
      .int('installmentCount')
      .min(1, 'installmentCount')
      .max(MAX_INSTALLMENT_COUNT, 'installmentCount'),
  );

export const installmentPlanSchema = z
  .object({
    amountCents: positiveCents,
    installmentCount: installmentCountSchema,
  })
  .refine(plan => plan.installmentCount <= Math.max(plan.amountCents, 1), {
    path: ['installmentCount'],
    message: 'too_many_installments',
  });

export const entrySchema = installmentPlanSchema.and(
  z.object({
    kind: z.custom<EntryKind>(),
    client: z.custom<ChosenClient | null>(),
    counterparty: nullableText,
    description: requiredText,
    dueDate: z.string(),
  }),
);

export type EntryOutput = z.output<typeof entrySchema>;
