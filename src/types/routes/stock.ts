export type StockRoutes = {
  Stock: { isLowStockOnly?: boolean } | undefined;
  ProductDetail: { productId: string };
  NewProduct: { barcode?: string } | undefined;
  /** Opens the product or the order whose code is scanned. */
  Scan: undefined;
  Counts: undefined;
  CountSession: undefined;
};
