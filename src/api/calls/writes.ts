import {
  addCallContact,
  closeCall,
  createCall,
  type CallContactCreate,
  type CallCreate,
  type CallDetail,
} from '../../http/generated';
import type { OnlineWrite } from '../useOnlineWrite';
import { storeCall } from './queries';

export const createCallWrite: OnlineWrite<CallCreate, CallDetail> = {
  invalidates: ['calls'],
  send: (body, request) => createCall({ ...request, body }),
  storeResult: storeCall,
};

export const addContactWrite: OnlineWrite<
  { callId: string; contact: CallContactCreate },
  CallDetail
> = {
  invalidates: ['calls'],
  send: ({ callId, contact }, request) =>
    addCallContact({ ...request, path: { call_id: callId }, body: contact }),
  storeResult: storeCall,
};

export const closeCallWrite: OnlineWrite<{ callId: string }, CallDetail> = {
  invalidates: ['calls'],
  send: ({ callId }, request) =>
    closeCall({ ...request, path: { call_id: callId } }),
  storeResult: storeCall,
};
