import { fromByteArray, toByteArray } from 'base64-js';
import { Dirs, FileSystem, Util } from 'react-native-file-access';
import { v4 as generateUuid } from 'uuid';

import type { FileStorageService } from '../fileStorage.service';

// android/app/src/main/res/xml/shared_file_paths.xml names this directory too.
const ROOT_DIRECTORY = `${Dirs.DocumentDir}/storage`;

function toAbsolutePath(path: string): string {
  return `${ROOT_DIRECTORY}/${path}`;
}

async function ensureDirectory(absolutePath: string): Promise<void> {
  try {
    await FileSystem.mkdir(absolutePath);
  } catch (error) {
    // Android rejects an existing directory, and checking first would race with a parallel write.
    if (!(await FileSystem.isDir(absolutePath))) {
      throw error;
    }
  }
}

/** Writes through a temporary file, so that an interrupted write leaves no partial file at `path`. */
async function writeAtomically(
  path: string,
  writeContent: (temporaryPath: string) => Promise<void>,
): Promise<void> {
  const absolutePath = toAbsolutePath(path);
  const temporaryPath = `${Dirs.CacheDir}/${generateUuid()}`;
  await ensureDirectory(Util.dirname(absolutePath));
  await writeContent(temporaryPath);
  await FileSystem.mv(temporaryPath, absolutePath);
}

export function createFileStorageService(): FileStorageService {
  return {
    importFile(sourceUri, path) {
      return writeAtomically(path, temporaryPath => FileSystem.cp(sourceUri, temporaryPath));
    },

    writeFile(path, content) {
      const base64Content = fromByteArray(new Uint8Array(content));
      return writeAtomically(path, temporaryPath =>
        FileSystem.writeFile(temporaryPath, base64Content, 'base64'),
      );
    },

    async readFile(path) {
      const base64Content = await FileSystem.readFile(toAbsolutePath(path), 'base64');
      return new Uint8Array(toByteArray(base64Content)).buffer;
    },

    async getFileUri(path) {
      const absolutePath = toAbsolutePath(path);
      return (await FileSystem.exists(absolutePath)) ? encodeURI(`file://${absolutePath}`) : null;
    },

    async listFiles(directoryPath) {
      const absolutePath = toAbsolutePath(directoryPath);
      if (!(await FileSystem.exists(absolutePath))) {
        return [];
      }
      const entries = await FileSystem.statDir(absolutePath);
      return entries
        .filter(entry => entry.type === 'file')
        .sort((first, second) => first.lastModified - second.lastModified)
        .map(entry => `${directoryPath}/${entry.filename}`);
    },

    async removePath(path) {
      const absolutePath = toAbsolutePath(path);
      if (await FileSystem.exists(absolutePath)) {
        await FileSystem.unlink(absolutePath);
      }
    },
  };
}
