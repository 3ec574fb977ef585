import * as fileSystem from '@dr.pogodin/react-native-fs';
import { files } from './files';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  DocumentDirectoryPath: '/container/Documents',
  copyFile: jest.fn(),
  exists: jest.fn(async () => true),
  mkdir: jest.fn(),
  readFile: jest.fn(async () => 'QUJD'),
  unlink: jest.fn(),
}));

const IMAGE = {
  uri: 'file:///tmp/My%20Photo.jpg',
  mimeType: 'image/jpeg',
} as const;

it('copies an image and returns a name without the container path', async () => {
  const fileName = await files.saveImage(IMAGE);

  expect(fileName).toMatch(/^[\w-]+\.jpg$/);
  expect(fileSystem.copyFile).toHaveBeenLastCalledWith(
    '/tmp/My Photo.jpg',
    `/container/Documents/photos/${fileName}`,
  );
});

it('excludes photos from backup', async () => {
  await files.saveImage(IMAGE);

  expect(fileSystem.mkdir).toHaveBeenLastCalledWith(
    '/container/Documents/photos',
    {
      NSURLIsExcludedFromBackupKey: true,
    },
  );
});

it("describes a file for React Native's FormData", async () => {
  expect(await files.createUploadPart('a.png')).toEqual({
    uri: 'file:///container/Documents/photos/a.png',
    name: 'a.png',
    type: 'image/png',
  });
});

it('refuses to upload a missing file', async () => {
  jest.mocked(fileSystem.exists).mockResolvedValueOnce(false);

  await expect(files.createUploadPart('a.jpg')).rejects.toThrow(
    'a.jpg does not exist',
  );
});

it('reads a file as a data URI', async () => {
  expect(await files.readDataUri('a.jpg')).toBe('data:image/jpeg;base64,QUJD');
});

it('ignores the deletion of a missing file', async () => {
  jest.mocked(fileSystem.exists).mockResolvedValueOnce(false);

  await files.deleteFile('a.jpg');

  expect(fileSystem.unlink).not.toHaveBeenCalled();
});
