export type AuthRoutes = {
  SignIn: undefined;
  VerifyCode: { challengeId: string; email: string };
};

export type AccountRoutes = {
  Settings: undefined;
};
