import Config from 'react-native-config';

import { getApiUrl } from './apiUrl';

jest.mock('react-native-config', () => ({}));

it('returns the configured API_URL', () => {
  Config.API_URL = 'https://example.com/api';

  expect(getApiUrl()).toBe('https://example.com/api');
});

it.each([undefined, ''])('names the variable when API_URL is %p', apiUrl => {
  Config.API_URL = apiUrl;

  expect(getApiUrl).toThrow('API_URL is not set');
});
