import type { ReactNode } from 'react';
import {
  createEntryWrite,
  settleEntryWrite,
  takeDepositWrite,
} from '../../../api/finance/writes';
import { UnconfirmedWriteCard } from '../../../components/finance/UnconfirmedWrite';

export function UnconfirmedFinanceWrites(): ReactNode {
  return (
    <>
      <UnconfirmedWriteCard definition={settleEntryWrite} />
      <UnconfirmedWriteCard definition={takeDepositWrite} />
      <UnconfirmedWriteCard definition={createEntryWrite} />
    </>
  );
}
