import type { ClientParam } from './orders';

export type ClientRoutes = {
  ClientRecord: { clientId: string };
  NewClient: undefined;
  Calls: undefined;
  CallDetail: { callId: string };
  NewCall: { client?: ClientParam } | undefined;
};
