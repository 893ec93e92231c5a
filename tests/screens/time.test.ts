import { describe, expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { DAY_MS, MINUTE_MS } from '@dockleaf/core/time/timestamp';
import { GERMAN_REGIONAL_SETTINGS, US_REGIONAL_SETTINGS } from '@dockleaf/dev/fakeDeviceInfo';
import { buildReaction, buildReactionAt, parseLocalTime } from '../support/fixtures';
import { renderApp } from '../support/render-app';
import {
  advanceTimers,
  pressButton,
  pressControl,
  resumeAppAfter,
  selectPickerTime,
} from '../support/user-actions';

describe('after midnight passes', () => {
  const reactions = [buildReaction()];

  it('moves "Today" on when the app returns from the background', async () => {
    await resumeAppAfter(await renderApp({ reactions }), DAY_MS);

    expect(screen.getByText('Yesterday, 8:40 AM')).toBeOnTheScreen();
  });

  it('moves "Today" on while the app stays open', async () => {
    const { clock } = await renderApp({ reactions });

    clock.advanceTime(DAY_MS);
    await advanceTimers(MINUTE_MS);

    expect(screen.getByText('Thursday, May 13')).toBeOnTheScreen();
  });

  it('moves the default start time on', async () => {
    const services = await renderApp({ currentTime: parseLocalTime('2027-05-12T23:55') });
    await resumeAppAfter(services, 10 * MINUTE_MS);

    await pressButton('Add');

    expect(screen.getByLabelText('Start date: Today')).toBeOnTheScreen();
    expect(screen.getByLabelText('Start time: 12:05 AM')).toBeOnTheScreen();
  });

  it('moves the start time of an open, unchanged form on', async () => {
    const services = await renderApp({ initialUrl: '/reaction/new' });

    await resumeAppAfter(services, DAY_MS);

    expect(screen.getByLabelText('Start date: Today')).toBeOnTheScreen();
  });

  it('does not count the moved start time as a change', async () => {
    await resumeAppAfter(await renderApp({ initialUrl: '/reaction/new' }), DAY_MS);

    await pressButton('Cancel');

    expect(screen).toHavePathname('/');
  });

  it('keeps the start time of a form that has changes', async () => {
    const services = await renderApp({ initialUrl: '/reaction/new' });
    await pressButton('Rash');

    await resumeAppAfter(services, DAY_MS);

    expect(screen.getByLabelText('Start date: Yesterday')).toBeOnTheScreen();
  });

  it('moves a date preset on', async () => {
    const oldestMatch = buildReactionAt('2027-05-06T12:00');
    const services = await renderApp({ reactions: [oldestMatch] });
    await pressButton(/^Dates filter/);
    await pressControl('menuitem', 'Last 7 days');

    await resumeAppAfter(services, DAY_MS);

    expect(screen.getByText('No matches')).toBeOnTheScreen();
  });
});

describe('display', () => {
  it('follows a change of time zone', async () => {
    const timeZone = 'America/Los_Angeles';
    const services = await renderApp({
      timeZone,
      regionalSettings: GERMAN_REGIONAL_SETTINGS,
      reactions: [buildReaction({ startedAt: parseLocalTime('2026-03-31T23:30', timeZone) })],
    });

    services.clock.setTimeZone('Europe/Berlin');
    await resumeAppAfter(services, 0);

    expect(screen.getByText('April 2026')).toBeOnTheScreen();
    expect(screen.getByText('Wed, Apr 1, 2026, 08:30')).toBeOnTheScreen();
  });

  it.each([
    ['Today, 00:05', GERMAN_REGIONAL_SETTINGS],
    ['Today, 12:05 AM', US_REGIONAL_SETTINGS],
  ])('follows the clock format of the device: %s', async (expected, regionalSettings) => {
    const reaction = buildReactionAt('2027-05-12T00:05');

    await renderApp({ regionalSettings, reactions: [reaction] });

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

describe('time picker', () => {
  async function openTimePicker() {
    await renderApp({ initialUrl: '/reaction/new' });
    await pressButton('Start time: 9:45 AM');
  }

  it('reads hour 12 with AM as after midnight', async () => {
    await openTimePicker();

    await selectPickerTime('12', '05');

    expect(screen.getByLabelText('Start time: 12:05 AM')).toBeOnTheScreen();
  });

  it('steps the time without the dial', async () => {
    await openTimePicker();

    await pressButton('1 hour earlier');
    await pressButton('5 minutes later');
    await pressButton('Done');

    expect(screen.getByLabelText('Start time: 8:50 AM')).toBeOnTheScreen();
  });

  it('switches back to AM after a step past noon', async () => {
    await renderApp({
      initialUrl: '/reaction/new',
      currentTime: parseLocalTime('2027-05-12T11:30'),
    });
    await pressButton(/^Start time/);
    await pressButton('1 hour later');

    await pressButton('AM');
    await pressButton('Done');

    expect(screen.getByLabelText('Start time: 12:30 AM')).toBeOnTheScreen();
  });

  it('reports a start in the future on Save', async () => {
    await openTimePicker();
    await pressButton('PM');
    await pressButton('Done');

    await pressButton('Save');

    expect(screen.getByText(/That time is in the future/)).toBeOnTheScreen();
  });
});
