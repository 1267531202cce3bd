import type { FunctionComponent } from 'react';

import type { Answer } from '../src/navigation/types';
import { RequestDetailScreen } from '../src/screens/RequestDetail/RequestDetailScreen';
import type { PurchaseRequestDetail } from '../src/types/api.generated';
import type { Environment, EnvironmentOptions } from './environment';
import { renderScreen } from './renderScreen';

export function renderRequestDetail(request: PurchaseRequestDetail, options?: EnvironmentOptions) {
  const params = { requestId: request.id };
  return renderScreen(RequestDetailScreen, { params, requests: [request], ...options });
}

/** Renders a sheet or screen whose route has the parameter `request`. */
export function renderRequestRoute<Props>(
  Screen: FunctionComponent<Props>,
  request: PurchaseRequestDetail,
  { answer, ...options }: EnvironmentOptions & { answer?: Answer } = {},
) {
  return renderScreen(Screen, { params: { request, answer }, requests: [request], ...options });
}

/** Makes `request` the server's only request, and announces the change over the socket. */
export function publishRequest(
  { device, serverData }: Environment,
  request: PurchaseRequestDetail,
): Promise<void> {
  serverData.requests = [request];
  return device.receiveChange({ type: 'request', id: request.id });
}
