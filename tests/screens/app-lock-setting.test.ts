import { describe, expect, it, jest } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { answerPrompt, renderUnlockedApp } from '../support/app-lock-user-actions';
import { launchApp, renderApp } from '../support/render-app';
import { pressControl } from '../support/user-actions';

const freeUserInSettings = { billingState: 'free', initialUrl: '/settings' } as const;

function getLockSwitch() {
  return screen.getByRole('switch', { name: 'App lock' });
}

async function startEnablingLock() {
  const services = await renderApp(freeUserInSettings);
  await pressControl('switch', 'App lock');
  return services;
}

describe('turning the lock on', () => {
  it('starts from off, with no prompt', async () => {
    const { authenticator } = await renderApp(freeUserInSettings);

    expect(getLockSwitch()).not.toBeChecked();
    expect(authenticator.promptMessages).toEqual([]);
  });

  it('stays in Settings with the switch on after authentication', async () => {
    const services = await startEnablingLock();

    await answerPrompt(services, 'success');

    expect(getLockSwitch()).toBeChecked();
  });

  it('locks the next cold start', async () => {
    const services = await startEnablingLock();
    await answerPrompt(services, 'success');

    await launchApp(services);

    expect(screen.getByText('Journal locked')).toBeVisible();
  });

  it('prompts once for two presses', async () => {
    const { authenticator } = await startEnablingLock();

    await pressControl('switch', 'App lock');

    expect(authenticator.promptMessages).toEqual(['Turn on app lock']);
  });

  it('asks for a device passcode when there is none', async () => {
    const services = await startEnablingLock();

    await answerPrompt(services, 'no_passcode');

    expect(screen.getByText(/first set a passcode/)).toBeOnTheScreen();
    expect(getLockSwitch()).not.toBeChecked();
  });

  it('enables the app switcher protection', async () => {
    const services = await startEnablingLock();

    await answerPrompt(services, 'success');

    expect(services.screenPrivacy.isProtectionEnabled()).toBe(true);
  });

  it('shows a message when the app switcher protection rejects', async () => {
    const services = await startEnablingLock();
    jest
      .spyOn(services.screenPrivacy, 'enableProtection')
      .mockRejectedValue(new Error('MissingActivity'));

    await answerPrompt(services, 'success');

    expect(screen.getByText(/may show in the app switcher/)).toBeOnTheScreen();
  });
});

describe('turning the lock off', () => {
  it('keeps the lock on after a cancel', async () => {
    const services = await renderUnlockedApp(freeUserInSettings);
    await pressControl('switch', 'App lock');

    await answerPrompt(services, 'cancelled');

    expect(getLockSwitch()).toBeChecked();
  });

  it('disables the app switcher protection after authentication', async () => {
    const services = await renderUnlockedApp(freeUserInSettings);
    await pressControl('switch', 'App lock');

    await answerPrompt(services, 'success');

    expect(getLockSwitch()).not.toBeChecked();
    expect(services.screenPrivacy.isProtectionEnabled()).toBe(false);
  });
});
