import { z } from 'zod';
import {
  nullableEmail,
  nullableText,
  requiredText,
} from '../../domain/validation';

export const clientSchema = z.object({
  name: requiredText,
  phone: nullableText,
  taxId: nullableText,
  email: nullableEmail,
  address: nullableText,
});

export type ClientValues = z.input<typeof clientSchema>;
export type ClientOutput = z.output<typeof clientSchema>;

export const EMPTY_CLIENT: ClientValues = {
  name: '',
  phone: '',
  taxId: '',
  email: '',
  address: '',
};
