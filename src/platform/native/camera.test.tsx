import { render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Camera, useCameraDevice } from 'react-native-vision-camera';
import type { PhotoViewHandle, ScannerViewProps } from '../camera';
import { camera } from './camera';

const mockTakePhoto = jest.fn();

jest.mock('react-native-vision-camera', () => ({
  Camera: class extends require('react').Component {
    takePhoto = mockTakePhoto;
    render = () => null;
  },
  useCameraDevice: jest.fn(),
  useCameraFormat: jest.fn(),
  useCodeScanner: (codeScanner: unknown) => codeScanner,
}));

function renderScanner(props: Partial<ScannerViewProps> = {}) {
  const handlers = { onScan: jest.fn(), onError: jest.fn() };
  render(<camera.ScannerView isActive {...handlers} {...props} />);
  return handlers;
}

function getCameraProps() {
  return screen.UNSAFE_getByType(Camera).props;
}

function emitFrame(value: string, delayMs = 0) {
  jest.advanceTimersByTime(delayMs);
  getCameraProps().codeScanner.onCodeScanned([{ type: 'ean-13', value }]);
}

beforeEach(() => {
  jest.useFakeTimers();
  (useCameraDevice as jest.Mock).mockReturnValue({ hasTorch: false });
});

it('reports a code once while it stays in view', () => {
  const { onScan } = renderScanner();

  [0, 1000, 1000, 1000].forEach(delayMs => emitFrame('123', delayMs));

  expect(onScan.mock.calls).toEqual([['123']]);
});

it('reports a code again after it left the view', () => {
  const { onScan } = renderScanner();

  emitFrame('123');
  emitFrame('123', 2000);

  expect(onScan).toHaveBeenCalledTimes(2);
});

it('reports no code while inactive', () => {
  const { onScan } = renderScanner({ isActive: false });

  emitFrame('123');

  expect(onScan).not.toHaveBeenCalled();
});

it('leaves the torch off on a camera that has none', () => {
  renderScanner({ isTorchOn: true });

  expect(getCameraProps().torch).toBe('off');
});

it('reports a missing camera', () => {
  jest.mocked(useCameraDevice).mockReturnValue(undefined);
  const { onError } = renderScanner();

  jest.advanceTimersByTime(3000);

  expect(onError).toHaveBeenCalledTimes(1);
});

it.each(['/cache/a.jpg', 'file:///cache/a.jpg'])(
  'returns the photo at %s as a URI',
  async path => {
    const ref = createRef<PhotoViewHandle>();
    mockTakePhoto.mockResolvedValue({ path });
    render(<camera.PhotoView ref={ref} isActive onError={jest.fn()} />);

    expect(await ref.current?.takePhoto()).toEqual({
      uri: 'file:///cache/a.jpg',
      mimeType: 'image/jpeg',
    });
  },
);
