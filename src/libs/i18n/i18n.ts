import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import common from './locales/en/common.json';
import errors from './locales/en/errors.json';
import history from './locales/en/history.json';
import home from './locales/en/home.json';
import newRequest from './locales/en/newRequest.json';
import notifications from './locales/en/notifications.json';
import onboarding from './locales/en/onboarding.json';
import request from './locales/en/request.json';
import rules from './locales/en/rules.json';
import settings from './locales/en/settings.json';

const en = {
  common,
  errors,
  history,
  home,
  newRequest,
  notifications,
  onboarding,
  request,
  rules,
  settings,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance().use(initReactI18next);

i18n.init({
  resources: { en },
  lng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would only corrupt them.
  interpolation: { escapeValue: false },
});
