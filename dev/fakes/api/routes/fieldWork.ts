import { addMinutes } from '../../../../src/domain/dates';
import {
  calculateMinutes,
  calculateUserTotals,
} from '../../../../src/domain/stopwatch';
import type {
  PhotoRead,
  SignatureRead,
  TimeEntryDetail,
} from '../../../../src/http/generated';
import { FakeProblem, type FakeRoutes } from '../FakeApi';
import { STORE_ID, USER } from '../records';
import { Table } from '../Table';

const AUTHOR = { storeId: STORE_ID, userId: USER.id, userName: USER.name };

export function buildTimeEntry(
  fields: Partial<TimeEntryDetail> = {},
): TimeEntryDetail {
  return {
    ...AUTHOR,
    id: 'entry-1',
    orderId: 'order-1',
    order: null,
    source: 'stopwatch',
    startedAt: new Date().toISOString(),
    endedAt: null,
    minutes: 0,
    needsReview: false,
    ...fields,
  };
}

export function buildPhoto(fields: Partial<PhotoRead> = {}): PhotoRead {
  return {
    ...AUTHOR,
    id: 'photo-1',
    orderId: 'order-1',
    fileId: 'file-1',
    caption: null,
    width: 8,
    height: 6,
    takenAt: new Date().toISOString(),
    ...fields,
  };
}

export function createTimeRoutes(
  entries = new Table<TimeEntryDetail>(),
): FakeRoutes {
  return {
    listTimeEntries({ path }) {
      const items = entries
        .list()
        .filter(entry => entry.orderId === path.order_id);
      const totalMinutes = items.reduce((sum, entry) => sum + entry.minutes, 0);
      return { items, totals: calculateUserTotals(items), totalMinutes };
    },
    getRunningTimeEntry: () => ({
      entry: entries.list().find(entry => entry.endedAt === null) ?? null,
    }),
    startStopwatch: ({ body }) => ({
      ...entries.insert(buildTimeEntry(body)),
      stoppedEntry: null,
    }),
    stopStopwatch: ({ path, body: { endedAt } }) =>
      entries.update(path.entry_id, {
        endedAt,
        minutes: calculateMinutes(
          entries.get(path.entry_id).startedAt,
          endedAt,
        ),
      }),
    createTimeEntry({ body: { id, orderId, minutes, ...body } }) {
      const startedAt =
        body.startedAt ?? addMinutes(new Date().toISOString(), -minutes);
      const endedAt = addMinutes(startedAt, minutes);
      return entries.insert(
        buildTimeEntry({
          id,
          orderId,
          minutes,
          startedAt,
          endedAt,
          source: 'manual',
        }),
      );
    },
    editTimeEntry: ({ path, body }) =>
      entries.update(path.entry_id, { ...body.changes, needsReview: false }),
    deleteTimeEntry: ({ path }) => entries.remove(path.entry_id),
  };
}

function createPhotoRoutes(): FakeRoutes {
  const photos = new Table<PhotoRead>();
  return {
    listPhotos: ({ path }) =>
      photos.list().filter(photo => photo.orderId === path.order_id),
    uploadPhoto: ({ path, body }) =>
      photos.insert(
        buildPhoto({
          id: String((body as unknown as FormData).get('id')),
          orderId: path.order_id,
        }),
      ),
    editPhoto: ({ path, body }) => photos.update(path.photo_id, body.changes),
    deletePhoto: ({ path }) => photos.remove(path.photo_id),
    // The fake API answers only with JSON, so it stores no image.
    getFile() {
      throw new FakeProblem(404, 'not_found');
    },
  };
}

function createSignatureRoutes(): FakeRoutes {
  const signatures = new Table<SignatureRead>();
  return {
    createSignature: ({ body }) =>
      signatures.insert({
        ...AUTHOR,
        orderId: null,
        appointmentId: null,
        totalCents: null,
        ...body,
        signedAt: new Date().toISOString(),
        totalChanged: false,
      }),
    listOrderSignatures: ({ path }) =>
      signatures.list().filter(({ orderId }) => orderId === path.order_id),
    listAppointmentSignatures: ({ path }) =>
      signatures
        .list()
        .filter(({ appointmentId }) => appointmentId === path.appointment_id),
  };
}

export function createFieldWorkRoutes(): FakeRoutes {
  return {
    ...createPhotoRoutes(),
    ...createTimeRoutes(),
    ...createSignatureRoutes(),
  };
}
