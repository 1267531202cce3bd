import type { FileStorageService } from '../../src/services/fileStorage.service';
import type { KeyValueStorageService } from '../../src/services/keyValueStorage.service';
import type { TokenStorageService } from '../../src/services/tokenStorage.service';

export function createFakeKeyValueStorage(items: Map<string, string>): KeyValueStorageService {
  return {
    getItem: async key => items.get(key) ?? null,
    async setItem(key, value) {
      items.set(key, value);
    },
    async removeItem(key) {
      items.delete(key);
    },
  };
}

export function createFakeTokenStorage(): TokenStorageService {
  let storedToken: string | null = null;
  return {
    getToken: async () => storedToken,
    async setToken(token) {
      storedToken = token;
    },
    async removeToken() {
      storedToken = null;
    },
  };
}

export function createFakeFileStorage(files: Map<string, ArrayBuffer>): FileStorageService {
  const listFiles = (directoryPath: string) =>
    [...files.keys()].filter(path => path.startsWith(`${directoryPath}/`));

  return {
    async importFile(_sourceUri, path) {
      files.set(path, new ArrayBuffer(8));
    },
    async writeFile(path, content) {
      files.set(path, content);
    },
    async readFile(path) {
      const content = files.get(path);
      if (!content) {
        throw new Error(`path ${path} does not exist`);
      }
      return content;
    },
    getFileUri: async path => (files.has(path) ? `file:///${path}` : null),
    listFiles: async directoryPath => listFiles(directoryPath),
    async removePath(path) {
      [path, ...listFiles(path)].forEach(filePath => files.delete(filePath));
    },
  };
}

/** Makes every later write fail, as on a device without free space. */
export function failStorageWrites(services: { keyValueStorage: KeyValueStorageService }) {
  return jest
    .spyOn(services.keyValueStorage, 'setItem')
    .mockRejectedValue(new Error('disk is full'));
}
