import {
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  readFile,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { v4 as createUuid } from 'uuid';
import type { FileStore } from '../files';
import { toFilePath, toFileUri } from './fileUri';

const PHOTO_DIRECTORY = `${DocumentDirectoryPath}/photos`;

function getPath(fileName: string): string {
  return `${PHOTO_DIRECTORY}/${fileName}`;
}

function getMimeType(fileName: string): string {
  return fileName.endsWith('.png') ? 'image/png' : 'image/jpeg';
}

export const files: FileStore = {
  async saveImage({ uri, mimeType }) {
    const extension = mimeType === 'image/png' ? 'png' : 'jpg';
    const fileName = `${createUuid()}.${extension}`;
    await mkdir(PHOTO_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
    await copyFile(toFilePath(uri), getPath(fileName));
    return fileName;
  },

  getUri: fileName => toFileUri(getPath(fileName)),

  async createUploadPart(fileName) {
    // React Native reports a missing file as a network error, which would be retried forever.
    if (!(await exists(getPath(fileName)))) {
      throw new Error(`File ${fileName} does not exist.`);
    }
    return {
      uri: files.getUri(fileName),
      name: fileName,
      type: getMimeType(fileName),
    };
  },

  async readDataUri(fileName) {
    const base64 = await readFile(getPath(fileName), 'base64');
    return `data:${getMimeType(fileName)};base64,${base64}`;
  },

  async deleteFile(fileName) {
    if (await exists(getPath(fileName))) {
      await unlink(getPath(fileName));
    }
  },
};
