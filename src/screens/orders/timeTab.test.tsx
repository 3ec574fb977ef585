import { screen, waitFor } from '@testing-library/react-native';
import { FakeProblem, type FakeRoutes } from '../../../dev/fakes/api/FakeApi';
import { buildAccount, buildOrder } from '../../../dev/fakes/api/records';
import {
  buildTimeEntry,
  createTimeRoutes,
} from '../../../dev/fakes/api/routes/fieldWork';
import { Table } from '../../../dev/fakes/api/Table';
import {
  openTab,
  pressButton,
  renderSignedInApp,
} from '../../../dev/testing/renderApp';
import * as timeEntryRow from '../../components/time/TimeEntryRow';
import type { TimeEntryDetail } from '../../http/generated';

function createRoutesWithEntry(fields: Partial<TimeEntryDetail>): FakeRoutes {
  const entries = new Table<TimeEntryDetail>();
  entries.insert(buildTimeEntry(fields));
  return createTimeRoutes(entries);
}

async function openTimeTab(routes: FakeRoutes): Promise<void> {
  await renderSignedInApp({
    account: buildAccount('technician', []),
    orders: [buildOrder({ id: 'order-1' })],
    routes,
  });
  await openTab('Orders');
  await pressButton(/^#1/);
  await openTab('Time');
}

async function waitForTick(): Promise<void> {
  const getElapsedText = () =>
    screen.getAllByRole('timer').at(-1)!.props.children;
  const previousText = getElapsedText();
  await waitFor(() => expect(getElapsedText()).not.toBe(previousText), {
    timeout: 5000,
  });
}

it('renders no entry row on a stopwatch tick', async () => {
  const renderRow = jest.spyOn(timeEntryRow, 'TimeEntryRow');
  await openTimeTab(createRoutesWithEntry({}));
  await screen.findByText('Running');
  await waitForTick();
  expect(renderRow).toHaveBeenCalled();
  renderRow.mockClear();

  await waitForTick();

  expect(renderRow).not.toHaveBeenCalled();
});

it("does not offer a technician to correct another user's entry", async () => {
  await openTimeTab(
    createRoutesWithEntry({
      userId: 'user-2',
      userName: 'Lena',
      endedAt: new Date().toISOString(),
      minutes: 1,
    }),
  );

  await screen.findByText('Lena · Stopwatch');

  expect(screen.queryByRole('button', { name: /Lena/ })).toBeNull();
});

it('keeps the stopwatch usable when the entries fail to load', async () => {
  await openTimeTab({
    listTimeEntries() {
      throw new FakeProblem(500, 'internal_error');
    },
  });
  await screen.findByText('Could not load this');

  await pressButton('Start stopwatch');

  expect(await screen.findByText(/^Running since/)).toBeOnTheScreen();
});
