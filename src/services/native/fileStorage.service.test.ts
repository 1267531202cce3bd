import { FileSystem, type FileStat } from 'react-native-file-access';

import { createFileStorageService } from './fileStorage.service';

jest.mock('uuid', () => ({ v4: () => 'temporary' }));
jest.mock('react-native-file-access', () => ({
  ...jest.requireActual('react-native-file-access/util'),
  Dirs: { CacheDir: '/cache', DocumentDir: '/files' },
  FileSystem: {
    cp: jest.fn(),
    exists: jest.fn(),
    isDir: jest.fn(),
    mkdir: jest.fn(),
    mv: jest.fn(),
    readFile: jest.fn(),
    statDir: jest.fn(),
    unlink: jest.fn(),
    writeFile: jest.fn(),
  },
}));

const JPEG_HEADER = new Uint8Array([0xff, 0xd8, 0xff, 0xe0]);

const fileSystem = jest.mocked(FileSystem);
const fileStorage = createFileStorageService();

function buildFileStat(overrides: Partial<FileStat>): FileStat {
  return { filename: 'a.jpg', lastModified: 1, path: '', size: 4, type: 'file', ...overrides };
}

beforeEach(() => {
  jest.resetAllMocks();
  fileSystem.exists.mockResolvedValue(true);
});

describe('writeFile', () => {
  it('writes the bytes to a temporary file', async () => {
    await fileStorage.writeFile('photos/a.jpg', JPEG_HEADER.buffer);

    expect(fileSystem.writeFile).toHaveBeenCalledWith('/cache/temporary', '/9j/4A==', 'base64');
  });

  it('creates the parent directories', async () => {
    await fileStorage.writeFile('photos/queued/a.jpg', JPEG_HEADER.buffer);

    expect(fileSystem.mkdir).toHaveBeenCalledWith('/files/storage/photos/queued');
  });

  it('stores the file when Android rejects an existing directory', async () => {
    fileSystem.mkdir.mockRejectedValue(new Error("'/files/storage/photos' already exists."));
    fileSystem.isDir.mockResolvedValue(true);

    await fileStorage.writeFile('photos/a.jpg', JPEG_HEADER.buffer);

    expect(fileSystem.mv).toHaveBeenCalledWith('/cache/temporary', '/files/storage/photos/a.jpg');
  });

  it('rejects when the directory cannot be created', async () => {
    fileSystem.mkdir.mockRejectedValue(new Error('Failed to create directory'));
    fileSystem.isDir.mockResolvedValue(false);

    const write = fileStorage.writeFile('photos/a.jpg', JPEG_HEADER.buffer);

    await expect(write).rejects.toThrow('Failed to create directory');
  });

  it('leaves the destination untouched when the write fails', async () => {
    fileSystem.writeFile.mockRejectedValue(new Error('ENOSPC'));

    await expect(fileStorage.writeFile('photos/a.jpg', JPEG_HEADER.buffer)).rejects.toThrow(
      'ENOSPC',
    );

    expect(fileSystem.mv).not.toHaveBeenCalled();
  });
});

describe('importFile', () => {
  it('copies the source to the destination through a temporary file', async () => {
    await fileStorage.importFile('file:///tmp/picked.jpg', 'photos/a.jpg');

    expect(fileSystem.cp).toHaveBeenCalledWith('file:///tmp/picked.jpg', '/cache/temporary');
    expect(fileSystem.mv).toHaveBeenCalledWith('/cache/temporary', '/files/storage/photos/a.jpg');
  });
});

describe('readFile', () => {
  it('returns the decoded bytes', async () => {
    fileSystem.readFile.mockResolvedValue('/9j/4A==');

    const content = await fileStorage.readFile('photos/a.jpg');

    expect(new Uint8Array(content)).toEqual(JPEG_HEADER);
  });
});

describe('getFileUri', () => {
  it('returns a percent-encoded file URI', async () => {
    expect(await fileStorage.getFileUri('exports/Our history.csv')).toBe(
      'file:///files/storage/exports/Our%20history.csv',
    );
  });

  it('returns null for a missing file', async () => {
    fileSystem.exists.mockResolvedValue(false);

    expect(await fileStorage.getFileUri('photos/a.jpg')).toBeNull();
  });
});

describe('listFiles', () => {
  it('lists the least recently written file first', async () => {
    fileSystem.statDir.mockResolvedValue([
      buildFileStat({ filename: 'new.jpg', lastModified: 2 }),
      buildFileStat({ filename: 'old.jpg', lastModified: 1 }),
    ]);

    expect(await fileStorage.listFiles('photos')).toEqual(['photos/old.jpg', 'photos/new.jpg']);
  });

  it('omits subdirectories', async () => {
    fileSystem.statDir.mockResolvedValue([buildFileStat({ type: 'directory' })]);

    expect(await fileStorage.listFiles('photos')).toEqual([]);
  });

  it('returns no paths for a missing directory', async () => {
    fileSystem.exists.mockResolvedValue(false);

    expect(await fileStorage.listFiles('photos')).toEqual([]);
  });
});

describe('removePath', () => {
  it('removes an existing path', async () => {
    await fileStorage.removePath('photos');

    expect(fileSystem.unlink).toHaveBeenCalledWith('/files/storage/photos');
  });

  it('ignores a missing path', async () => {
    fileSystem.exists.mockResolvedValue(false);

    await fileStorage.removePath('photos');

    expect(fileSystem.unlink).not.toHaveBeenCalled();
  });
});
