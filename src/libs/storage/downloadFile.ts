import type { FileStorageService } from '../../services/fileStorage.service';
import { FILE_TRANSFER_TIMEOUT_MS, type HttpClient } from '../../services/http.service';

interface Download {
  url: string;
  params: Record<string, string>;
  path: string;
}

/** Saves the response for `url` at `path`, and returns the file's URI. */
export async function downloadFile(
  http: HttpClient,
  fileStorage: FileStorageService,
  { url, params, path }: Download,
): Promise<string> {
  const response = await http.get<ArrayBuffer>(url, {
    params,
    responseType: 'arraybuffer',
    timeout: FILE_TRANSFER_TIMEOUT_MS,
  });
  await fileStorage.writeFile(path, response.data);
  const uri = await fileStorage.getFileUri(path);
  if (uri === null) {
    throw new Error(`path ${path} does not exist after it was written`);
  }
  return uri;
}
