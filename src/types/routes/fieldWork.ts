export type FieldWorkRoutes = {
  Sync: undefined;
};
