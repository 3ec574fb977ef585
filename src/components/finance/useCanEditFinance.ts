import { usePermission, useStoreSelection } from '../../auth/session';

/** Whether the user may settle, reverse, void and take deposits in the current view. */
export function useCanEditFinance(): boolean {
  const { isConsolidated } = useStoreSelection();
  return usePermission('finance.edit') && !isConsolidated;
}
