import { describe, expect, it, jest } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { buildCustomField } from '../support/fixtures';
import { renderApp } from '../support/render-app';
import { pressButton } from '../support/user-actions';

describe('the urgent notice', () => {
  it('closes the keyboard, which could cover it', async () => {
    await renderApp({ initialUrl: '/reaction/new' });
    jest.mocked(KeyboardController.dismiss).mockClear();

    await pressButton('Breathing trouble');

    expect(KeyboardController.dismiss).toHaveBeenCalled();
  });
});

describe('a long custom choice', () => {
  it('has no line limit', async () => {
    const longChoice = 'More than one portion, with a drink';
    const field = buildCustomField({ type: 'choice', choices: ['Trace', longChoice] });

    await renderApp({ customFields: [field], initialUrl: '/reaction/new' });

    expect(screen.getByText(longChoice)).not.toHaveProp('numberOfLines');
  });
});

describe('a loading button', () => {
  it('exposes no unnamed progress bar', async () => {
    const { billing } = await renderApp({ billingState: 'lapsed', initialUrl: '/paywall' });
    jest.spyOn(billing, 'purchase').mockReturnValue(new Promise(() => {}));

    await pressButton('Subscribe');

    expect(screen.getByRole('button', { name: 'Purchasing…' })).toBeOnTheScreen();
    expect(screen.queryByRole('progressbar')).toBeNull();
  });
});
