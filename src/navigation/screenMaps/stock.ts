import { CountDetailScreen } from '../../screens/counts/CountDetailScreen';
import { CountReviewScreen } from '../../screens/counts/CountReviewScreen';
import { CountsScreen } from '../../screens/counts/CountsScreen';
import { CountSessionScreen } from '../../screens/counts/CountSessionScreen';
import { EditProductScreen } from '../../screens/stock/EditProductScreen';
import { NewProductScreen } from '../../screens/stock/NewProductScreen';
import { ProductDetailScreen } from '../../screens/stock/ProductDetailScreen';
import { ProductMovementsScreen } from '../../screens/stock/ProductMovementsScreen';
import { ScanScreen } from '../../screens/stock/ScanScreen';
import { StockScreen } from '../../screens/stock/StockScreen';
import type { ScreenMap } from '../../types/routes';

export const stockScreens: ScreenMap = {
  Stock: StockScreen,
  ProductDetail: ProductDetailScreen,
  ProductMovements: ProductMovementsScreen,
  NewProduct: NewProductScreen,
  EditProduct: EditProductScreen,
  Scan: ScanScreen,
  Counts: CountsScreen,
  CountSession: CountSessionScreen,
  CountReview: CountReviewScreen,
  CountDetail: CountDetailScreen,
};
