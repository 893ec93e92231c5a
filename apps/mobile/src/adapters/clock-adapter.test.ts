import { afterEach, describe, expect, it, jest } from '@jest/globals';
import { clockAdapter } from './clock-adapter';

function setDeviceTimeZone(timeZone: string) {
  jest.restoreAllMocks();
  const formatter = new Intl.DateTimeFormat('en-US', { timeZone });
  jest.spyOn(Intl, 'DateTimeFormat').mockReturnValue(formatter);
}

afterEach(() => void jest.restoreAllMocks());

describe('clockAdapter', () => {
  it('returns the system time in milliseconds', () => {
    jest.spyOn(Date, 'now').mockReturnValue(1_810_000_000_000);

    expect(clockAdapter.getCurrentTime()).toBe(1_810_000_000_000);
  });

  it('returns the new time zone after a change', () => {
    setDeviceTimeZone('America/Los_Angeles');
    expect(clockAdapter.getTimeZone()).toBe('America/Los_Angeles');

    setDeviceTimeZone('Europe/Berlin');

    expect(clockAdapter.getTimeZone()).toBe('Europe/Berlin');
  });
});
