import type { AxiosResponse } from 'axios';

import type { FileStorageService } from '../../services/fileStorage.service';
import { FILE_TRANSFER_TIMEOUT_MS, type HttpClient } from '../../services/http.service';
import type {
  CommentBody,
  CreateRequestBody,
  PurchaseRequestDetail,
  TransitionBody,
} from '../../types/api.generated';
import type { QueuedAction } from './queueStore';

/** Sending an action again has no further effect: the server answers with the current request. */
export async function sendAction(
  http: HttpClient,
  fileStorage: FileStorageService,
  action: QueuedAction,
): Promise<AxiosResponse<PurchaseRequestDetail>> {
  const requestPath = `/requests/${action.requestId}`;
  switch (action.type) {
    case 'create': {
      const body: CreateRequestBody = { ...action.body, id: action.requestId };
      return http.post('/requests', body);
    }
    case 'transition': {
      const body: TransitionBody = { ...action.body, eventId: action.id };
      return http.post(`${requestPath}/transition`, body);
    }
    case 'comment': {
      const body: CommentBody = { ...action.body, eventId: action.id };
      return http.post(`${requestPath}/comments`, body);
    }
    case 'photo':
      return http.put(`${requestPath}/photo`, await fileStorage.readFile(action.photoPath), {
        headers: { 'Content-Type': 'image/jpeg' },
        timeout: FILE_TRANSFER_TIMEOUT_MS,
      });
  }
}
