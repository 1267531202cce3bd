import { screen } from '@testing-library/react-native';

import { startFakeClock } from '../../../test/clock';
import { buildCouple, buildMe } from '../../../test/factories/accounts';
import { fillRequestForm, getSubmitButton, renderNewRequest } from '../../../test/renderNewRequest';

beforeEach(startFakeClock);

describe('an empty form', () => {
  it('shows no error before it is submitted', async () => {
    await renderNewRequest();

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });

  it.each(['Enter an amount.', 'Say what you’d like to buy.', 'Choose a category.'])(
    'is refused with "%s"',
    async message => {
      const { api, user } = await renderNewRequest();

      await user.press(getSubmitButton());

      expect(screen.getByRole('alert', { name: message })).toBeOnTheScreen();
      expect(api.getCalls('POST /requests')).toEqual([]);
    },
  );

  it('clears its errors as the fields are filled', async () => {
    const { user } = await renderNewRequest();
    await user.press(getSubmitButton());

    await fillRequestForm();

    expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  });
});

describe('amount', () => {
  it.each([
    ['de-DE', 'EUR', '12,50', 1250, 2],
    ['de-DE', 'EUR', '12.50', 1250, 2],
    ['de-DE', 'EUR', '1.249,90 €', 124990, 2],
    ['de-DE', 'EUR', '1.250', 125000, 2],
    ['en-US', 'USD', '12,50', 1250, 2],
    ['en-US', 'USD', '$1,249.90', 124990, 2],
    ['en-US', 'USD', '1,250', 125000, 2],
    ['en-US', 'USD', '80.60', 8060, 2],
    ['ar-EG', 'EGP', '١٢٫٥٠', 1250, 2],
    ['ja-JP', 'JPY', '500', 500, 0],
    ['en-US', 'KWD', '1.234', 1234, 3],
  ])(
    'in %s and %s sends %s as %i minor units',
    async (languageTag, currency, amount, amountMinor, currencyExponent) => {
      const me = buildMe({ couple: buildCouple({ currency, currencyExponent }) });
      const { api, user } = await renderNewRequest({ me, device: { languageTag } });
      await fillRequestForm({ amount });

      await user.press(getSubmitButton());

      expect(api.getBodies('POST /requests')).toMatchObject([{ amountMinor }]);
    },
  );

  it.each([
    ['1.250', 'Use at most 2 decimals.'],
    ['0', 'The amount must be more than zero.'],
    ['-5', 'The amount can’t be negative.'],
    ['1e3', 'Enter the amount in USD as a number, like 12.50.'],
    ['1000000.00', 'The amount can be at most $999,999.99.'],
  ])('refuses %s with "%s"', async (amount, message) => {
    const { user } = await renderNewRequest();
    await fillRequestForm({ amount });

    await user.press(getSubmitButton());

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });
});

describe('text length', () => {
  it('accepts a title of 80 emoji', async () => {
    const { api, user } = await renderNewRequest();
    await fillRequestForm({ title: '🎁'.repeat(80) });

    await user.press(getSubmitButton());

    expect(api.getBodies('POST /requests')).toMatchObject([{ title: '🎁'.repeat(80) }]);
  });

  it.each([
    { label: 'What is it?', text: '🎁'.repeat(81), message: 'Use at most 80 characters.' },
    { label: 'Why? (optional)', text: 'a'.repeat(501), message: 'Use at most 500 characters.' },
    {
      label: 'Link (optional)',
      text: 'https://shop.example/'.padEnd(2049, 'a'),
      message: 'A link can have at most 2048 characters.',
    },
  ])('refuses but keeps too long a text in "$label"', async ({ label, text, message }) => {
    const { user } = await renderNewRequest();
    await fillRequestForm();
    await user.paste(screen.getByLabelText(label), text);

    await user.press(getSubmitButton());

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
  });
});

describe('link', () => {
  it.each([
    ['shop.example/chair', 'https://shop.example/chair'],
    ['Look at this https://shop.example/a?b=1', 'https://shop.example/a?b=1'],
  ])('sends "%s" as %s', async (text, link) => {
    const { api, user } = await renderNewRequest();
    await fillRequestForm();
    await user.paste(screen.getByLabelText('Link (optional)'), text);

    await user.press(getSubmitButton());

    expect(api.getBodies('POST /requests')).toMatchObject([{ link }]);
  });

  it('refuses a scheme other than http(s)', async () => {
    const { user } = await renderNewRequest();
    await fillRequestForm();
    // eslint-disable-next-line no-script-url
    await user.paste(screen.getByLabelText('Link (optional)'), 'javascript:alert(1)');

    await user.press(getSubmitButton());

    expect(screen.getByRole('alert')).toHaveTextContent(
      'Enter a web address, like https://shop.example/item.',
    );
  });

  it('pastes only the URL from the clipboard', async () => {
    const clipboardText = 'Look at this https://shop.example/a?b=1';
    const { user } = await renderNewRequest({ device: { clipboardText } });

    await user.press(screen.getByRole('button', { name: 'Paste link' }));

    expect(screen.getByLabelText('Link (optional)')).toHaveDisplayValue(
      'https://shop.example/a?b=1',
    );
  });

  it('says when the clipboard has no link', async () => {
    const { user } = await renderNewRequest({ device: { clipboardText: 'Milk and eggs' } });

    await user.press(screen.getByRole('button', { name: 'Paste link' }));

    expect(screen.getByRole('alert')).toHaveTextContent(
      'There’s no link to paste. Copy one first.',
    );
  });

  it('can be left empty after a paste that found no link', async () => {
    const { api, user } = await renderNewRequest();
    await fillRequestForm();
    await user.press(screen.getByRole('button', { name: 'Paste link' }));

    await user.press(getSubmitButton());

    expect(api.getBodies('POST /requests')).toMatchObject([{ link: null }]);
  });
});
