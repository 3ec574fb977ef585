import { buildClient, buildOrder } from '../../../dev/fakes/api/records';
import { buildCall } from '../../../dev/fakes/api/routes/clients';
import { createOrderMutation } from './mutations';
import { createOrderTarget } from './orderMutation';

const closedCall = buildCall(buildClient(), { status: 'closed' });

function buildPayload(callId: string | null) {
  const preview = buildOrder({ callId });
  const { id, clientId, fault } = preview;
  return {
    ...createOrderTarget(preview),
    preview,
    body: { id, clientId, fault, callId },
  };
}

it('reapplies a conversion without its call once that is no longer open', () => {
  const payload = buildPayload(closedCall.id);

  expect(createOrderMutation.rebase?.(payload, closedCall)).toMatchObject({
    body: { id: payload.body.id, callId: null },
    preview: { callId: null },
  });
});

it('cannot reapply a conflicting order that has no call', () => {
  expect(
    createOrderMutation.rebase?.(buildPayload(null), closedCall),
  ).toBeNull();
});
