export type HomeRoutes = {
  Reports: undefined;
  Inbox: undefined;
};
