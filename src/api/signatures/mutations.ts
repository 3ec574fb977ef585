import { upsertById } from '../../domain/collections';
import { createSignature, type SignatureRead } from '../../http/generated';
import { updateCachedRecords, type RecordMutation } from '../recordLists';
import {
  createOrderSignaturesQuery,
  createVisitSignaturesQuery,
  type Signature,
} from './queries';

export const createSignatureMutation: RecordMutation<
  Signature,
  { signature: SignatureRead },
  SignatureRead
> = {
  type: 'signature.create',
  invalidates: ['orders', 'appointments'],
  getDependencies: ({ signature }) => ({
    writes: [`signature:${signature.id}`],
    requires: signature.orderId ? [`order:${signature.orderId}`] : [],
  }),
  send: (
    {
      signature: {
        id,
        kind,
        orderId,
        appointmentId,
        signerName,
        totalCents,
        width,
        height,
        strokes,
      },
    },
    { request, occurredAt },
  ) =>
    createSignature({
      ...request,
      body: {
        id,
        kind,
        orderId,
        appointmentId,
        signerName,
        totalCents,
        width,
        height,
        strokes,
        occurredAt,
      },
    }),
  storeResult(signature, cache) {
    const addSignature = (signatures: Signature[]): Signature[] =>
      upsertById(signatures, signature);
    if (signature.orderId) {
      updateCachedRecords(
        cache,
        createOrderSignaturesQuery(signature.orderId),
        addSignature,
      );
    }
    if (signature.appointmentId) {
      updateCachedRecords(
        cache,
        createVisitSignaturesQuery(signature.appointmentId),
        addSignature,
      );
    }
  },
  apply: (signatures, { signature }) =>
    upsertById(signatures, { ...signature, isPending: true }),
  describe: ({ signature }, t) => ({
    title: t('fieldWork.sync.signature', { name: signature.signerName }),
    localText: t(`fieldWork.signatures.kind.${signature.kind}`),
  }),
};

export const SIGNATURE_MUTATIONS = [createSignatureMutation];
