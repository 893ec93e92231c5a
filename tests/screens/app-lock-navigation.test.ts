import { describe, expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { DAY_MS, MINUTE_MS } from '@dockleaf/core/time/timestamp';
import { answerPrompt, renderLockedApp, renderUnlockedApp } from '../support/app-lock-user-actions';
import { buildReaction, buildReminder } from '../support/fixtures';
import { fireNotificationsAfter } from '../support/reminder-test-services';
import { resumeAppAfter, runExternalEvent } from '../support/user-actions';

const kiwiReaction = buildReaction({ triggers: [{ kind: 'food', detail: 'Kiwi' }] });
const reactions = [kiwiReaction];
const detailUrl = `/reaction/${kiwiReaction.id}` as const;

describe('deep link', () => {
  it('shows its screen only after unlocking, on a cold start', async () => {
    const services = await renderLockedApp({ reactions, initialUrl: detailUrl });
    expect(screen.queryByText(/Kiwi/)).toBeNull();

    await answerPrompt(services, 'success');

    expect(screen.getByRole('button', { name: 'Edit' })).toBeVisible();
  });

  it('shows its screen only after unlocking, when it arrives while locked', async () => {
    const services = await renderUnlockedApp({ reactions });
    await resumeAppAfter(services, MINUTE_MS);
    await runExternalEvent(() => router.navigate(detailUrl));
    expect(screen.queryByText(/Kiwi/)).toBeNull();

    await answerPrompt(services, 'success');

    expect(screen.getByRole('button', { name: 'Edit' })).toBeVisible();
  });
});

describe('notification tap', () => {
  it('shows the Editor only after unlocking, from the background', async () => {
    const services = await renderUnlockedApp({ reminders: [buildReminder()] });
    await runExternalEvent(() => services.lifecycle.emitState('background'));
    fireNotificationsAfter(services, DAY_MS);
    await runExternalEvent(() => services.notifications.tapNotification());
    await runExternalEvent(() => services.lifecycle.emitState('active'));
    expect(screen.getByRole('button')).toHaveAccessibleName('Unlock');

    await answerPrompt(services, 'success');

    expect(screen.getByRole('button', { name: 'Save' })).toBeVisible();
  });
});
