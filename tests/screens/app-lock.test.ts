import { describe, expect, it, jest } from '@jest/globals';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { BackHandler, Keyboard, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { RETRY_DELAY_MS } from '@/services/app-lock-controller';
import { MINUTE_MS } from '@dockleaf/core/time/timestamp';
import { answerPrompt, renderLockedApp, renderUnlockedApp } from '../support/app-lock-user-actions';
import { buildReaction } from '../support/fixtures';
import {
  advanceTimers,
  enterText,
  pressButton,
  pressButtonTwice,
  resumeAppAfter,
  runExternalEvent,
} from '../support/user-actions';

const kiwiReaction = buildReaction({ triggers: [{ kind: 'food', detail: 'Kiwi' }] });
const reactions = [kiwiReaction];
const detailUrl = `/reaction/${kiwiReaction.id}`;

function expectHiddenText(text: string | RegExp) {
  expect(screen.queryByText(text)).toBeNull();
  expect(screen.getByText(text, { includeHiddenElements: true })).not.toBeVisible();
}

describe('cold start', () => {
  it('prompts and hides every record', async () => {
    const { authenticator } = await renderLockedApp({ reactions });

    expect(authenticator.promptMessages).toEqual(['Unlock your journal']);
    expectHiddenText('Kiwi');
  });

  it('exposes no control but Unlock', async () => {
    await renderLockedApp({ reactions });

    expect(screen.getByRole('button')).toHaveAccessibleName('Unlock');
  });

  it('points to emergency help without authentication', async () => {
    await renderLockedApp();

    expect(screen.getByText(/call your local emergency number/)).toBeVisible();
  });

  it('shows the Journal after authentication', async () => {
    await renderUnlockedApp({ reactions });

    expect(screen.getByText('Kiwi')).toBeVisible();
    expect(screen.queryByText('Journal locked')).toBeNull();
  });

  it('opens with an explanation when the passcode was removed', async () => {
    const services = await renderLockedApp({ reactions });

    await answerPrompt(services, 'no_passcode');

    expect(screen.getByText('Kiwi')).toBeVisible();
    expect(screen.getByText(/App lock is paused/)).toBeOnTheScreen();
  });
});

describe('lock screen', () => {
  it('shows no error after a cancel', async () => {
    const services = await renderLockedApp();

    await answerPrompt(services, 'cancelled');

    expect(screen.getByText('Journal locked')).toBeVisible();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('stays locked with a message when the authenticator rejects', async () => {
    const services = await renderLockedApp({ reactions });

    await answerPrompt(services, new Error('MissingActivity'));

    expect(screen.getByRole('alert')).toHaveTextContent(/couldn’t confirm it’s you/);
    expectHiddenText('Kiwi');
  });

  it('prompts once more for a double press of Unlock', async () => {
    const services = await renderLockedApp();
    await answerPrompt(services, 'failed');

    await pressButtonTwice('Unlock');

    expect(services.authenticator.promptMessages).toHaveLength(2);
  });

  it('retries when the authenticator hangs', async () => {
    const { authenticator } = await renderLockedApp();
    await advanceTimers(RETRY_DELAY_MS);

    await pressButton('Unlock');

    expect(authenticator.promptMessages).toHaveLength(2);
  });

  if (Platform.OS === 'android') {
    it('leaves the app on Android back', async () => {
      const exitApp = jest.spyOn(BackHandler, 'exitApp').mockReturnValue();
      await renderLockedApp();

      fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

      expect(exitApp).toHaveBeenCalledTimes(1);
    });
  } else {
    it('renders in the window overlay, above any presented view controller', async () => {
      await renderLockedApp();

      const overlay = screen.UNSAFE_getByType(FullWindowOverlay);

      expect(within(overlay).getByText('Journal locked')).toBeVisible();
    });
  }
});

describe('background', () => {
  it('hides the records before the app returns', async () => {
    const { lifecycle } = await renderUnlockedApp({ reactions });

    await runExternalEvent(() => lifecycle.emitState('background'));

    expectHiddenText('Kiwi');
  });

  it('dismisses the keyboard', async () => {
    const { lifecycle } = await renderUnlockedApp({ initialUrl: '/reaction/new' });
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

    await runExternalEvent(() => lifecycle.emitState('background'));

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  it('hides an open dialog', async () => {
    const services = await renderUnlockedApp({ reactions, initialUrl: detailUrl });
    await pressButton(/^Delete/);

    await resumeAppAfter(services, MINUTE_MS);

    expectHiddenText('Delete this reaction?');
  });

  it('keeps the text of an open form', async () => {
    const services = await renderUnlockedApp({ initialUrl: '/reaction/new' });
    await enterText('Notes (optional)', 'Lips tingled');

    await resumeAppAfter(services, MINUTE_MS);
    await answerPrompt(services, 'success');

    expect(screen.getByDisplayValue('Lips tingled')).toBeVisible();
  });

  it('defers a snackbar until the app is unlocked', async () => {
    const services = await renderLockedApp();
    await answerPrompt(services, 'no_passcode');
    await resumeAppAfter(services, MINUTE_MS);
    expect(screen.queryByText(/App lock is paused/, { includeHiddenElements: true })).toBeNull();

    await advanceTimers(MINUTE_MS);
    await answerPrompt(services, 'success');

    expect(screen.getByText(/App lock is paused/)).toBeOnTheScreen();
  });
});
