// Tests share one server, which limits sign-ins per email address and per IP address.
import { randomBytes } from 'node:crypto';

function generateHex(byteCount: number): string {
  return randomBytes(byteCount).toString('hex');
}

export function buildUniqueEmail(name: string): string {
  return `${name
    .toLowerCase()
    .replace(/[^a-z]/g, '')
    .slice(0, 10)}${generateHex(4)}@example.com`;
}

/** Returns the headers of a new client in the IPv6 documentation range. */
export function buildClientHeaders(): Record<string, string> {
  return { 'X-Forwarded-For': `2001:db8:${generateHex(2)}:${generateHex(2)}::1` };
}
