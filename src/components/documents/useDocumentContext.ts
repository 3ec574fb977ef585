import { useTranslation } from 'react-i18next';
import { useAccount } from '../../auth/session';
import {
  createDocumentContext,
  type DocumentContext,
} from '../../documents/context';

export function useDocumentContext(storeId: string): DocumentContext {
  const { i18n } = useTranslation();
  return createDocumentContext(i18n, useAccount(), storeId);
}
