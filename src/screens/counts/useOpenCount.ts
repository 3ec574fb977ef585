import { useRef } from 'react';
import { useStoreSelection } from '../../auth/session';
import {
  MAX_COUNT_LINES,
  upsertLine,
  type CountLine,
} from '../../domain/counts';
import { addQuantities, MAX_QUANTITY } from '../../domain/quantity';
import { getStoreBalance } from '../../domain/stock';
import type { ProductRead } from '../../http/generated';
import { useConnection } from '../../offline/contexts';
import { useDraft } from '../../offline/useDraft';

const NO_LINES: CountLine[] = [];

/** Each change rejects if it could not be stored. */
export interface OpenCount {
  isLoaded: boolean;
  lines: CountLine[];
  /** False if `productId` would be one line too many. */
  canCount(productId: string): boolean;
  setCounted(product: ProductRead, counted: number): Promise<void>;
  addToCounted(product: ProductRead, step: number): Promise<void>;
  removeLine(productId: string): Promise<void>;
  clearLines(): Promise<void>;
}

/** The user's unsubmitted count in the selected store. */
export function useOpenCount(): OpenCount {
  const { storeId } = useStoreSelection();
  const { clock } = useConnection();
  const draft = useDraft<CountLine[]>(`count:${storeId}`);
  const lines = draft.value ?? NO_LINES;
  // A scan changes the lines after its lookup, by when those of its render can be outdated.
  const latestLines = useRef(lines);
  latestLines.current = lines;

  function saveLines(newLines: CountLine[]): Promise<void> {
    latestLines.current = newLines;
    return draft.setValue(newLines.length > 0 ? newLines : null);
  }

  function findLine(productId: string): CountLine | undefined {
    return latestLines.current.find(line => line.productId === productId);
  }

  function setCounted(product: ProductRead, counted: number): Promise<void> {
    return saveLines(
      upsertLine(latestLines.current, {
        productId: product.id,
        name: product.name,
        sku: product.sku,
        counted: Math.min(Math.max(counted, 0), MAX_QUANTITY),
        countedAt: clock.getCurrentTime().toISOString(),
        expected: getStoreBalance(product, storeId),
        isSuperseded: false,
      }),
    );
  }

  return {
    isLoaded: draft.isLoaded,
    lines,
    canCount: productId =>
      latestLines.current.length < MAX_COUNT_LINES ||
      findLine(productId) !== undefined,
    setCounted,
    addToCounted: (product, step) =>
      setCounted(
        product,
        addQuantities(findLine(product.id)?.counted ?? 0, step),
      ),
    removeLine: productId =>
      saveLines(
        latestLines.current.filter(line => line.productId !== productId),
      ),
    clearLines: () => saveLines([]),
  };
}
