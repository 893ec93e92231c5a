import { jest } from '@jest/globals';
import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import { PRESS_GUARD_MS } from '@/hooks/use-press-guard';
import type { BillingState } from '@dockleaf/dev/fakeBilling';
import type { FakeServices } from '@dockleaf/dev/fakeServices';

/** Enough for the longest chain: a save, a navigation, its query, and then the press guard. */
const SETTLE_ITERATION_COUNT = 4;

type AccessibleName = string | RegExp;

/** Advances Jest's timers. The injected clock does not move. */
export async function advanceTimers(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets queries, navigation and animations finish, so that assertions need no polling. */
export async function settleApp() {
  for (let index = 0; index < SETTLE_ITERATION_COUNT; index += 1) {
    await advanceTimers(PRESS_GUARD_MS);
  }
}

/** Runs something that happens outside the app, such as a notification tap. */
export async function runExternalEvent(emitEvent: () => unknown) {
  await act(async () => void (await emitEvent()));
  await settleApp();
}

export async function pressControl(role: string, name: AccessibleName) {
  await userEvent.press(screen.getByRole(role, { name }));
  await settleApp();
}

export function pressButton(name: AccessibleName) {
  return pressControl('button', name);
}

/** Queries by label, because the role of a tab is `button` on iOS and `tab` on Android. */
export async function pressTab(name: 'Journal' | 'Insights') {
  await userEvent.press(screen.getByLabelText(name));
  await settleApp();
}

/** Presses twice before React renders again. */
export function pressButtonTwice(name: AccessibleName) {
  const button = screen.getByRole('button', { name });
  return runExternalEvent(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}

/** Replaces the text of the input. */
export async function enterText(label: AccessibleName, text: string) {
  await userEvent.paste(screen.getByLabelText(label), text);
  await settleApp();
}

/** Sets the hour and minute that the open time picker shows, and confirms it. */
export async function selectPickerTime(hourText: string, minuteText: string) {
  const [hourInput, minuteInput] = screen.getAllByPlaceholderText('00');
  await runExternalEvent(() => fireEvent.changeText(hourInput!, hourText));
  await runExternalEvent(() => fireEvent.changeText(minuteInput!, minuteText));
  await pressButton('Done');
}

/** Moves the app to the background, advances the injected clock, and brings the app back. */
export async function resumeAppAfter({ lifecycle, clock }: FakeServices, durationMs: number) {
  await runExternalEvent(() => lifecycle.emitState('background'));
  clock.advanceTime(durationMs);
  await runExternalEvent(() => lifecycle.emitState('active'));
}

/** Changes the store's answer, and makes the app refresh its entitlement. */
export async function changeBillingState(services: FakeServices, billingState: BillingState) {
  services.billing.setState(billingState);
  await resumeAppAfter(services, 0);
}
