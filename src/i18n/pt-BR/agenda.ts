import type { agenda as english } from '../en/agenda';

export const agenda: typeof english = {};
