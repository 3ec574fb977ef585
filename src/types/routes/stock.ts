import type { ProductRead } from '../../http/generated';

export type StockRoutes = {
  Stock: { isLowStockOnly?: boolean } | undefined;
  ProductDetail: { productId: string };
  ProductMovements: { productId: string; productName: string };
  NewProduct: { barcode?: string } | undefined;
  EditProduct: { product: ProductRead };
  /** Opens the product or the order whose code is scanned. */
  Scan: undefined;
  Counts: undefined;
  /** Continues the user's open count in the selected store, or starts one. */
  CountSession: undefined;
  CountReview: undefined;
  CountDetail: { countId: string };
};
