import { useState } from 'react';
import { v4 as createUuid } from 'uuid';

/** The id of the record that a form creates. It stays the same when the form is sent again. */
export function useNewId(): string {
  return useState(() => createUuid())[0];
}
