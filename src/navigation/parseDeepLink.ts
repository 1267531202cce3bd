import { URL } from 'react-native-url-polyfill';

import type { RequestPrefill } from './types';

export type DeepLink =
  | { type: 'home' }
  | { type: 'join'; code: string | undefined }
  | { type: 'newRequest'; prefill: RequestPrefill | undefined }
  | { type: 'request'; requestId: string }
  | { type: 'ruleChange'; ruleChangeId: string };

/** Returns null unless `link` is a `twoyes://` link that this release knows. */
export function parseDeepLink(link: string): DeepLink | null {
  const url = URL.parse(link);
  if (url?.protocol !== 'twoyes:') {
    return null;
  }
  const [resource, id] = `${url.host.toLowerCase()}${url.pathname}`.split('/').filter(Boolean);

  if (resource === 'home') {
    return { type: 'home' };
  }
  if (resource === 'join') {
    return { type: 'join', code: id };
  }
  if (resource === 'requests' && id === 'new') {
    return { type: 'newRequest', prefill: getPrefill(url) };
  }
  if (resource === 'requests' && id) {
    return { type: 'request', requestId: id };
  }
  if (resource === 'rule-changes' && id) {
    return { type: 'ruleChange', ruleChangeId: id };
  }
  return null;
}

function getPrefill({ searchParams }: URL): RequestPrefill | undefined {
  const title = searchParams.get('title') ?? '';
  const link = searchParams.get('link') ?? '';
  return title || link ? { title, link } : undefined;
}
