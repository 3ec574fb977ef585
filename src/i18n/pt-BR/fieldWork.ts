import type { fieldWork as english } from '../en/fieldWork';

export const fieldWork: typeof english = {};
