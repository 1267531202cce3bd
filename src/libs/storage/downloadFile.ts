import type { AxiosRequestConfig } from 'axios';

import type { FileStorageService } from '../../services/fileStorage.service';
import type { HttpClient } from '../../services/http.service';

/** Saves the response to a GET request at `path`, and returns the file's URI. */
export async function downloadFile(
  http: HttpClient,
  fileStorage: FileStorageService,
  { path, ...requestConfig }: AxiosRequestConfig & { path: string },
): Promise<string> {
  const response = await http.request<ArrayBuffer>({
    ...requestConfig,
    responseType: 'arraybuffer',
  });
  await fileStorage.writeFile(path, response.data);
  const uri = await fileStorage.getFileUri(path);
  if (uri === null) {
    throw new Error(`path ${path} does not exist after it was written`);
  }
  return uri;
}
