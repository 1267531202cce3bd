import { createStore, delMany, entries, get, set } from 'idb-keyval';

import type { FileStorageService } from '../../src/services/fileStorage.service';

interface StoredFile {
  /** A data URL, which unlike an object URL stays valid after a reload. */
  uri: string;
  writtenAt: number;
}

function encodeDataUrl(content: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(content);
  });
}

/** Stores a device's files in IndexedDB, because photos would exceed the localStorage quota. */
export function createFileStorage(deviceName: string): FileStorageService {
  const store = createStore(deviceName, 'files');

  async function writeBlob(path: string, content: Blob): Promise<void> {
    const file: StoredFile = { uri: await encodeDataUrl(content), writtenAt: Date.now() };
    await set(path, file, store);
  }

  async function getFileUri(path: string): Promise<string | null> {
    const file = await get<StoredFile>(path, store);
    return file?.uri ?? null;
  }

  async function listFiles(directoryPath: string): Promise<string[]> {
    const files = await entries<string, StoredFile>(store);
    return files
      .filter(([path]) => path.startsWith(`${directoryPath}/`))
      .sort(([, first], [, second]) => first.writtenAt - second.writtenAt)
      .map(([path]) => path);
  }

  return {
    getFileUri,
    listFiles,
    writeFile: (path, content) => writeBlob(path, new Blob([content])),
    async importFile(sourceUri, path) {
      const response = await fetch(sourceUri);
      await writeBlob(path, await response.blob());
    },
    async readFile(path) {
      const uri = await getFileUri(path);
      if (uri === null) {
        throw new Error(`File ${path} does not exist`);
      }
      const response = await fetch(uri);
      return response.arrayBuffer();
    },
    async removePath(path) {
      await delMany([path, ...(await listFiles(path))], store);
    },
  };
}
