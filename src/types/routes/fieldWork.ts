interface OrderPhotosParams {
  orderId: string;
  orderLabel: string;
}

export type FieldWorkRoutes = {
  Sync: undefined;
  TakePhoto: OrderPhotosParams;
  PhotoViewer: OrderPhotosParams & { initialIndex: number };
};
