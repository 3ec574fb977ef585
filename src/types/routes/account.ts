export type AuthRoutes = {
  SignIn: undefined;
  VerifyCode: { challengeId: string; email: string };
  ForgotPassword: { email: string };
  ResetPassword: { challengeId: string; email: string };
};

export type AccountRoutes = {
  Settings: undefined;
  Devices: undefined;
};
