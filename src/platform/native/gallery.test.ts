import {
  launchImageLibrary,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import { gallery } from './gallery';

jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

function pickImages(response: ImagePickerResponse, maxCount = 5) {
  jest.mocked(launchImageLibrary).mockResolvedValue(response);
  return gallery.pickImages(maxCount);
}

it.each([
  ['image/jpg', 'image/jpeg'],
  ['image/webp', 'image/jpeg'],
  ['image/png', 'image/png'],
])('reports an asset of type %s as %s', async (type, mimeType) => {
  const images = await pickImages({ assets: [{ uri: 'file:///a', type }] });

  expect(images).toEqual([{ uri: 'file:///a', mimeType }]);
});

it('returns no image when cancelled', async () => {
  expect(await pickImages({ didCancel: true })).toEqual([]);
});

it('returns at most maxCount images', async () => {
  const assets = Array(3).fill({ uri: 'file:///a' });

  expect(await pickImages({ assets }, 2)).toHaveLength(2);
});

it('rejects a GIF', async () => {
  const assets = [{ uri: 'file:///a', type: 'image/gif' }];

  await expect(pickImages({ assets })).rejects.toThrow('image/gif');
});

it("rejects with the picker's error code", async () => {
  await expect(pickImages({ errorCode: 'others' })).rejects.toThrow('others');
});
