import { screen } from '@testing-library/react-native';

import { startFakeClock } from '../../../test/clock';
import { buildCategory, buildRules } from '../../../test/factories/rules';
import { failStorageWrites } from '../../../test/fakes/fakeStorage';
import { pressTwice } from '../../../test/gestures';
import { fillRequestForm, getSubmitButton, renderNewRequest } from '../../../test/renderNewRequest';
import { renderScreen } from '../../../test/renderScreen';
import { NewRequestScreen } from './NewRequestScreen';

beforeEach(startFakeClock);

describe('opening', () => {
  it('shows a skeleton while the rules load', async () => {
    await renderScreen(NewRequestScreen, { prepare: ({ api }) => api.holdResponses('GET /rules') });

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('loads the form on Retry', async () => {
    const { api, user } = await renderScreen(NewRequestScreen, {
      prepare: environment => environment.api.failRoute('GET /rules', 'bad_request'),
    });
    api.restoreRoute('GET /rules');

    await user.press(screen.getByRole('button', { name: 'Retry' }));

    expect(await screen.findByLabelText('Amount')).toBeOnTheScreen();
  });

  it('preselects no category', async () => {
    await renderNewRequest();

    expect(screen.getAllByRole('radio', { checked: false })).toHaveLength(10);
  });

  it('does not offer an archived category', async () => {
    const archivedCategory = buildCategory({ id: 'pets', name: 'Pets', archived: true });

    await renderNewRequest({
      rules: buildRules({ categories: [buildCategory(), archivedCategory] }),
    });

    expect(screen.getByRole('radio')).toHaveAccessibleName('Garden');
  });

  it('goes back on Close', async () => {
    const { user, getCurrentRoute } = await renderNewRequest();

    await user.press(screen.getByRole('button', { name: 'Close' }));

    expect(getCurrentRoute().name).toBe('Previous');
  });
});

describe('submitting', () => {
  it('sends null for the empty optional fields', async () => {
    const { api, user } = await renderNewRequest();
    await fillRequestForm({ amount: '89', title: ' Rain jacket ', category: 'Clothing' });

    await user.press(getSubmitButton());

    expect(api.getBodies('POST /requests')).toEqual([
      {
        id: expect.any(String),
        title: 'Rain jacket',
        amountMinor: 8900,
        categoryId: 'clothing',
        reason: null,
        link: null,
        manual: false,
      },
    ]);
  });

  it('sends the optional fields', async () => {
    const { api, user } = await renderNewRequest();
    await fillRequestForm();
    await user.paste(screen.getByLabelText('Why? (optional)'), 'Mine leaks.');
    await user.paste(screen.getByLabelText('Link (optional)'), 'https://shop.example/jacket');
    await user.press(screen.getByRole('switch', { name: 'Ask my partner anyway' }));

    await user.press(getSubmitButton());

    expect(api.getBodies('POST /requests')).toMatchObject([
      { reason: 'Mine leaks.', link: 'https://shop.example/jacket', manual: true },
    ]);
  });

  it('opens the new request’s detail screen', async () => {
    const { api, user, getCurrentRoute } = await renderNewRequest();
    await fillRequestForm();

    await user.press(getSubmitButton());

    const requestId = api.getBodies('POST /requests')[0]?.id;
    expect(getCurrentRoute()).toEqual({ name: 'RequestDetail', params: { requestId } });
  });

  it('marks the button as busy while the request is being stored', async () => {
    const { services, user } = await renderNewRequest();
    await fillRequestForm();
    jest.spyOn(services.keyValueStorage, 'setItem').mockReturnValue(new Promise(() => {}));

    await user.press(getSubmitButton());

    expect(getSubmitButton()).toBeBusy();
  });

  it('sends one request for a double tap', async () => {
    const { api } = await renderNewRequest();
    await fillRequestForm();

    await pressTwice(getSubmitButton());

    expect(api.getCalls('POST /requests')).toHaveLength(1);
  });
});

describe('when the request cannot be stored', () => {
  it('shows an error and keeps the typed text', async () => {
    const { services, user } = await renderNewRequest();
    await fillRequestForm({ title: 'Rain jacket' });
    failStorageWrites(services);

    await user.press(getSubmitButton());

    expect(screen.getByRole('alert')).toHaveTextContent('Something went wrong. Please try again.');
    expect(screen.getByLabelText('What is it?')).toHaveDisplayValue('Rain jacket');
  });

  it('sends it on the next attempt', async () => {
    const { api, services, user } = await renderNewRequest();
    await fillRequestForm();
    const failingWrite = failStorageWrites(services);
    await user.press(getSubmitButton());
    failingWrite.mockRestore();

    await user.press(getSubmitButton());

    expect(api.getCalls('POST /requests')).toHaveLength(1);
  });
});

describe('offline', () => {
  it('says that the request will be sent later', async () => {
    const { device } = await renderNewRequest();

    await device.setOnline(false);

    expect(screen.getByText('You’re offline. We’ll send this when you’re back.')).toBeOnTheScreen();
  });

  it('accepts the request without calling the server', async () => {
    const { api, device, user, getCurrentRoute } = await renderNewRequest();
    await device.setOnline(false);
    await fillRequestForm();

    await user.press(getSubmitButton());

    expect(getCurrentRoute().name).toBe('RequestDetail');
    expect(api.getCalls('POST /requests')).toEqual([]);
  });
});
