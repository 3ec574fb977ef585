import { normalizeBarcode } from '../../domain/barcodes';
import { buildSearchText } from '../../domain/search';
import { isLowStock } from '../../domain/stock';
import { SHORT_TEXT_LENGTH } from '../../domain/validation';
import { isConnectionError } from '../../http/ApiError';
import {
  getProduct,
  listProductMovements,
  listProducts,
  type MovementRead,
  type ProductRead,
} from '../../http/generated';
import type {
  ListDefinition,
  ListFilter,
  Page,
  StoreQuery,
} from '../definitions';
import { createNameSearch } from '../nameSearch';
import type { StoreCache } from '../StoreCache';

const MAX_CACHED_PRODUCT_COUNT = 10_000;

export interface ProductFilter extends ListFilter {
  /** Keeps the products that are low in any of these stores, which must be the selected ones. */
  lowStockStoreIds?: string[];
}

const nameSearch = createNameSearch<ProductRead>(product =>
  buildSearchText([product.name], [product.sku, product.barcode]),
);

function createBarcodePredicate(
  code: string,
): (product: ProductRead) => boolean {
  const key = normalizeBarcode(code);
  // A key ends with its barcode, so `endsWith` saves the checksum of nearly every product.
  return ({ barcode }) =>
    barcode !== null &&
    key.endsWith(barcode) &&
    normalizeBarcode(barcode) === key;
}

export const productList: ListDefinition<ProductRead, ProductFilter> = {
  key: ['products', 'list'],
  fetchPage: (request, { lowStockStoreIds, ...query }) =>
    listProducts({
      ...request,
      query: { ...query, lowStock: lowStockStoreIds !== undefined },
    }),
  ...nameSearch,
  createPredicate({ search = '', lowStockStoreIds }) {
    const hasTerms = nameSearch.createPredicate({ search });
    const hasBarcode = createBarcodePredicate(search);
    return product =>
      (hasTerms(product) || hasBarcode(product)) &&
      (lowStockStoreIds?.some(storeId => isLowStock(product, storeId)) ?? true);
  },
};

export function prefetchCatalog(cache: StoreCache): Promise<unknown> {
  return cache.prefetchList(productList, {}, MAX_CACHED_PRODUCT_COUNT);
}

export function createProductQuery(productId: string): StoreQuery<ProductRead> {
  return {
    key: ['products', 'detail', productId],
    fetch: request =>
      getProduct({ ...request, path: { product_id: productId } }),
  };
}

function createBarcodeQuery(barcode: string): StoreQuery<Page<ProductRead>> {
  return {
    key: ['products', 'barcode', barcode],
    fetch: request => listProducts({ ...request, query: { barcode } }),
    isTransient: true,
  };
}

/** Newest first. */
export function createMovementList(
  productId: string,
): ListDefinition<MovementRead, ListFilter> {
  return {
    key: ['products', `movements:${productId}`],
    fetchPage: (request, query) =>
      listProductMovements({
        ...request,
        path: { product_id: productId },
        query,
      }),
    createPredicate: () => () => true,
    compareItems: (first, second) =>
      Date.parse(second.occurredAt) - Date.parse(first.occurredAt),
  };
}

export function storeProduct(product: ProductRead, cache: StoreCache): void {
  cache.setData(createProductQuery(product.id), product);
  cache.storeListItem(productList, product);
}

/** Looks for the barcode in the cached catalog, then on the server, then takes `code` as a SKU. */
export async function findProductByCode(
  cache: StoreCache,
  code: string,
): Promise<ProductRead | undefined> {
  const catalog = cache.getListItems(productList);
  return (
    catalog.find(createBarcodePredicate(code)) ??
    (await fetchProductByBarcode(cache, code)) ??
    catalog.find(product => product.sku === code)
  );
}

async function fetchProductByBarcode(
  cache: StoreCache,
  barcode: string,
): Promise<ProductRead | undefined> {
  // A QR code can hold more text than the server accepts as a barcode.
  if (barcode.length > SHORT_TEXT_LENGTH) {
    return undefined;
  }
  try {
    const [product] = (await cache.fetchData(createBarcodeQuery(barcode)))
      .items;
    if (product) {
      storeProduct(product, cache);
    }
    return product;
  } catch (error) {
    if (isConnectionError(error)) {
      return undefined;
    }
    throw error;
  }
}
