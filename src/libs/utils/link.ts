import { URL } from 'react-native-url-polyfill';

const EMBEDDED_URL_PATTERN = /(?:^|[^a-z])(https?:\/\/[^\s<>"“”]+)/i;
const SCHEMELESS_URL_PATTERN = /^[^\s:/@.]+(\.[^\s:/@.]+)+(:\d+)?([/?#]\S*)?$/;

/**
 * Returns the http(s) URL in `input`, or null if there is none. `input` may lack the scheme, or
 * have other text around the URL, as the share text of most shops does.
 */
export function parseLink(input: string): string | null {
  const text = input.trim();
  const link = SCHEMELESS_URL_PATTERN.test(text) ? `https://${text}` : findEmbeddedUrl(text);
  return link !== null && URL.canParse(link) ? link : null;
}

function findEmbeddedUrl(text: string): string | null {
  const url = EMBEDDED_URL_PATTERN.exec(text)?.[1];
  if (url === undefined) {
    return null;
  }
  const sentencePunctuation = url.includes('(') ? /[.,;:!?]+$/ : /[.,;:!?)]+$/;
  return url === text ? url : url.replace(sentencePunctuation, '');
}

export function getLinkHostname(link: string): string {
  return URL.parse(link)?.hostname.replace(/^www\./, '') ?? link;
}
