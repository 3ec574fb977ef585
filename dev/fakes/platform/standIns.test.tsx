import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createStandIns } from '.';
import { A4_PAGE } from '../../../src/platform/pdf';

const NOTIFICATION = {
  id: 'alert-1',
  title: 'Low stock',
  body: '2 left',
  channelName: 'Alerts',
  data: { productId: 'product-1' },
};

it('reports the network state on subscription and on each change', () => {
  const { services, controls } = createStandIns();
  const listener = jest.fn();
  services.network.subscribe(listener);

  controls.setSwitches({ shareResult: 'dismissed' });
  controls.setSwitches({ isOffline: true });

  expect(listener.mock.calls).toEqual([[true], [false]]);
});

it('reports each scanned barcode once', () => {
  const { services, controls } = createStandIns();
  const { ScannerView } = services.camera;
  const onScan = jest.fn();
  controls.scanBarcode('before');
  render(<ScannerView isActive onScan={onScan} onError={jest.fn()} />);

  act(() => controls.scanBarcode('after'));

  expect(onScan.mock.calls).toEqual([['before'], ['after']]);
});

it('uploads a saved gallery image as JPEG bytes', async () => {
  const { files, gallery } = createStandIns().services;
  const [image] = await gallery.pickImages(1);

  const part = await files.createUploadPart(await files.saveImage(image));

  const bytes = new Uint8Array(await (part as Blob).arrayBuffer());
  expect([...bytes.slice(0, 2)]).toEqual([0xff, 0xd8]);
});

it('records the HTML of a shared PDF', async () => {
  const { services, controls } = createStandIns();
  const file = await services.pdf.createPdf({
    html: '<p>1,5 × 10%</p>',
    title: 'Quote 1',
    page: A4_PAGE,
  });

  await services.share.shareFile(file);

  expect(controls.getRecords().sharedFiles).toEqual([
    {
      fileName: 'Quote 1.pdf',
      html: expect.stringContaining('<p>1,5 × 10%</p>'),
      result: 'shared',
    },
  ]);
});

it('delivers an earlier notification press on subscription', async () => {
  const { services, controls } = createStandIns();
  const listener = jest.fn();
  await services.notifications.show(NOTIFICATION);
  controls.pressNotification();

  services.notifications.subscribeToPresses(listener);

  expect(listener.mock.calls).toEqual([[NOTIFICATION.data]]);
});

it("reads a typed date in the dialog's time zone", () => {
  const { Dialog } = createStandIns().services.datePicker;
  const onConfirm = jest.fn();
  render(
    <Dialog
      mode="datetime"
      title="Start"
      value={new Date(0)}
      timeZone="America/Sao_Paulo"
      onConfirm={onConfirm}
      onCancel={jest.fn()}
    />,
  );

  fireEvent.changeText(
    screen.getByLabelText('YYYY-MM-DD HH:mm'),
    '2027-03-04 09:30',
  );
  fireEvent.press(screen.getByRole('button', { name: 'Confirm' }));

  expect(onConfirm).toHaveBeenCalledWith(new Date('2027-03-04T12:30:00Z'));
});
