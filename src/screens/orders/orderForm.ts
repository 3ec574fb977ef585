import { z } from 'zod/v3';
import type { ChosenClient } from '../../components/clients/ClientPicker';
import { lineItemsSchema } from '../../components/items/FormItemsCard';
import { createChoiceSchema, requiredLongText } from '../../domain/validation';
import type { OrderEquipment, Priority } from '../../http/generated';

export interface ChosenEquipment extends OrderEquipment {
  /** True if the order creates it. */
  isNew: boolean;
}

/** The fields that can change after the order is opened. */
export const orderFieldsSchema = z.object({
  fault: requiredLongText,
  priority: z.custom<Priority>(),
  technicianId: z.string().nullable(),
  dueAt: z.string().nullable(),
});

export const newOrderSchema = orderFieldsSchema.extend({
  client: createChoiceSchema<ChosenClient>(),
  equipment: createChoiceSchema<ChosenEquipment>(),
  items: lineItemsSchema,
});

export type OrderFields = z.input<typeof orderFieldsSchema>;
export type NewOrderValues = z.input<typeof newOrderSchema>;
export type NewOrderOutput = z.output<typeof newOrderSchema>;
