import { z } from 'zod/v3';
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

const PHONE_CHARACTERS = /^[\d\s()+-]+$/;

/** Starts a new client from the search that did not find them, as the phone or as the name. */
export function createInitialValues(searchText: string): ClientValues {
  const isPhoneNumber = PHONE_CHARACTERS.test(searchText);
  return {
    name: isPhoneNumber ? '' : searchText,
    phone: isPhoneNumber ? searchText : '',
    taxId: '',
    email: '',
    address: '',
  };
}
