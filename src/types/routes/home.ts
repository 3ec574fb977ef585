export type HomeRoutes = {
  Inbox: undefined;
};
