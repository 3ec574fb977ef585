import { usePermission, useStoreSelection } from '../../auth/session';

export function useCanEditQuotes(): boolean {
  const { isConsolidated } = useStoreSelection();
  return usePermission('quotes.edit') && !isConsolidated;
}
