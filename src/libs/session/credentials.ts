import * as v from 'valibot';

import type { Services } from '../../services/services';
import { parseStoredText } from '../storage/storageItem';

export interface Credentials {
  token: string;
  userId: string;
}

const TOKEN_OWNER_KEY = 'tokenOwner';

const tokenOwnerSchema = v.object({ version: v.literal(1), userId: v.string() });

export async function loadCredentials(services: Services): Promise<Credentials | null> {
  const storedText = await services.keyValueStorage.getItem(TOKEN_OWNER_KEY);
  const owner = parseStoredText(storedText, tokenOwnerSchema);
  if (!owner) {
    // The iOS keychain outlives the app, so it may hold the token of an earlier installation.
    await services.tokenStorage.removeToken();
    return null;
  }
  const token = await services.tokenStorage.getToken();
  return token ? { token, userId: owner.userId } : null;
}

/** Writes the owner last, so that an interruption never pairs a token with the wrong user. */
export async function saveCredentials(services: Services, credentials: Credentials): Promise<void> {
  const owner: v.InferOutput<typeof tokenOwnerSchema> = { version: 1, userId: credentials.userId };
  await services.keyValueStorage.removeItem(TOKEN_OWNER_KEY);
  await services.tokenStorage.setToken(credentials.token);
  await services.keyValueStorage.setItem(TOKEN_OWNER_KEY, JSON.stringify(owner));
}

export async function removeCredentials(services: Services): Promise<void> {
  await services.keyValueStorage.removeItem(TOKEN_OWNER_KEY);
  await services.tokenStorage.removeToken();
}
