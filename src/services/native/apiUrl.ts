import Config from 'react-native-config';

/** Returns the `API_URL` that the native build read from `.env`. */
export function getApiUrl(): string {
  if (!Config.API_URL) {
    throw new Error('API_URL is not set. Copy .env.example to .env and rebuild the app.');
  }
  return Config.API_URL;
}
