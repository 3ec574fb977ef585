import type { ClientParam } from './orders';

export type ClientRoutes = {
  ClientRecord: { clientId: string };
  NewClient: { searchText?: string } | undefined;
  EditClient: { client: ClientParam };
  Equipment: { clientId: string; equipmentId: string };
  Calls: undefined;
  CallDetail: { callId: string };
  NewCall: { client?: ClientParam } | undefined;
};
