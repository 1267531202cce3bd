import { screen } from '@testing-library/react-native';

import { startFakeClock } from '../../../test/clock';
import type { EnvironmentOptions } from '../../../test/environment';
import { buildUnpairedMe, buildUser } from '../../../test/factories/accounts';
import { renderApp } from '../../../test/renderApp';
import { renderScreen } from '../../../test/renderScreen';
import { CreateCoupleScreen } from './CreateCoupleScreen';

beforeEach(startFakeClock);

const getNameField = () => screen.getByLabelText('Your name');
const getSubmitButton = () => screen.getByRole('button', { name: 'Create couple' });

function renderCreateCouple(options?: EnvironmentOptions) {
  return renderScreen(CreateCoupleScreen, { me: buildUnpairedMe(), ...options });
}

async function renderWithName(name = 'Alex') {
  const view = await renderCreateCouple();
  await view.user.paste(getNameField(), name);
  return view;
}

it("sends the trimmed name and the device's currency", async () => {
  const { api, user } = await renderWithName(' Alex ');

  await user.press(getSubmitButton());

  expect(api.getBodies('POST /couples')).toEqual([{ displayName: 'Alex', currency: 'USD' }]);
});

it('prefills the name of a user who has one', async () => {
  await renderCreateCouple({ me: buildUnpairedMe({ user: buildUser({ coupleId: null }) }) });

  expect(getNameField()).toHaveDisplayValue('Alex');
});

it('accepts a name of 40 code points', async () => {
  const { api, user } = await renderWithName('🎁'.repeat(40));

  await user.press(getSubmitButton());

  expect(api.getBodies('POST /couples')).toMatchObject([{ displayName: '🎁'.repeat(40) }]);
});

it.each([
  ['a blank name', '  ', 'Enter the name your partner calls you.'],
  ['a name of 41 code points', '🎁'.repeat(41), 'Use at most 40 characters.'],
])('refuses %s', async (_description, name, expected) => {
  const { api, user } = await renderWithName(name);

  await user.press(getSubmitButton());

  expect(screen.getByRole('alert')).toHaveTextContent(expected);
  expect(api.getCalls('POST /couples')).toEqual([]);
});

it('shows a busy button while the couple is being created', async () => {
  const { api, user } = await renderWithName();
  api.holdResponses('POST /couples');

  await user.press(getSubmitButton());

  expect(getSubmitButton()).toBeBusy();
});

it('keeps the name when there is no connection', async () => {
  const { device, user } = await renderWithName();
  await device.setOnline(false);

  await user.press(getSubmitButton());

  expect(screen.getByRole('alert')).toHaveTextContent('You’re offline. This needs a connection.');
  expect(getNameField()).toHaveDisplayValue('Alex');
});

describe('currency', () => {
  it('is shown by name and code', async () => {
    await renderCreateCouple();

    expect(screen.getByRole('button', { name: 'Currency, US Dollar (USD)' })).toBeOnTheScreen();
  });

  it('is shown by code until the names have loaded', async () => {
    await renderCreateCouple({ prepare: ({ api }) => api.holdResponses('GET /currencies') });

    expect(screen.getByRole('button', { name: 'Currency, USD' })).toBeOnTheScreen();
  });

  it("must be chosen when the server does not know the device's", async () => {
    await renderCreateCouple({
      prepare: ({ services }) =>
        jest.spyOn(services.locale, 'getCurrencyCode').mockReturnValue('HRK'),
    });

    expect(screen.getByRole('alert')).toHaveTextContent('Choose your currency from the list.');
  });

  it('is taken from the picker without losing the name', async () => {
    const { api, user } = await renderApp({ me: buildUnpairedMe() });
    await user.press(screen.getByRole('button', { name: 'Create couple' }));
    await user.paste(getNameField(), 'Alex');
    await user.press(screen.getByRole('button', { name: /^Currency/ }));
    await user.press(screen.getByRole('radio', { name: 'Euro' }));

    await user.press(getSubmitButton());

    expect(api.getBodies('POST /couples')).toEqual([{ displayName: 'Alex', currency: 'EUR' }]);
  });
});
