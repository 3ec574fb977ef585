import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { FakeProblem } from '../../../dev/fakes/api/FakeApi';
import {
  buildAppointment,
  createAgendaRoutes,
} from '../../../dev/fakes/api/routes/agenda';
import {
  openTab,
  pressButton,
  renderSignedInApp,
  type TestApp,
} from '../../../dev/testing/renderApp';
import { createTimeRange } from '../../domain/agenda';

const MILLISECONDS_PER_DAY = 86_400_000;
const client = {
  id: 'client-9',
  name: 'Harbor Café',
  phone: '(555) 010-0142',
  address: '18 Pier Street #2',
};

async function openVisit(startTime = Date.now()): Promise<TestApp> {
  const appointment = buildAppointment({
    client,
    ...createTimeRange(new Date(startTime).toISOString(), 60),
  });
  const app = await renderSignedInApp({
    routes: createAgendaRoutes([appointment]),
  });
  await pressButton(/Harbor Café/);
  await screen.findByRole('button', { name: 'Directions' });
  return app;
}

it('opens the maps app with the encoded address', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openVisit();

  await pressButton('Directions');

  expect(openUrl).toHaveBeenLastCalledWith(
    'https://maps.apple.com/?daddr=18%20Pier%20Street%20%232',
  );
});

it('opens the phone app with the digits of the client’s number', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openVisit();

  await pressButton(/^Call /);

  expect(openUrl).toHaveBeenLastCalledWith('tel:5550100142');
});

it('asks before a check-in on another day', async () => {
  const { api } = await openVisit(Date.now() + 2 * MILLISECONDS_PER_DAY);

  await pressButton('Check in');

  expect(
    await screen.findByText('This visit is not for today'),
  ).toBeOnTheScreen();
  expect(api.countRequests('checkInVisit')).toBe(0);
});

it('says why a check-in was refused', async () => {
  const { api } = await openVisit();
  api.routes.checkInVisit = () => {
    throw new FakeProblem(409, 'appointment_cancelled');
  };

  await pressButton('Check in');

  expect(
    await screen.findByText('This visit was cancelled.'),
  ).toBeOnTheScreen();
});

it('does not show an uncached week as empty while the server is unreachable', async () => {
  const { api } = await renderSignedInApp();
  await openTab('Agenda');
  await screen.findByText('No visits on this day');
  api.isReachable = false;

  await pressButton('Previous week');

  expect(await screen.findByText('Not saved on this phone')).toBeOnTheScreen();
});
