import { describe, expect, it, jest } from '@jest/globals';
import { openSettings, openURL } from 'expo-linking';
import { urlOpenerAdapter } from './url-opener-adapter';

jest.mock('expo-linking', () => ({ openSettings: jest.fn(), openURL: jest.fn() }));

describe('openUrl', () => {
  it('passes the URL unchanged', async () => {
    await urlOpenerAdapter.openUrl('mailto:?body=First%0D%0ASecond');

    expect(openURL).toHaveBeenLastCalledWith('mailto:?body=First%0D%0ASecond');
  });

  it('rejects when no app handles the URL', async () => {
    jest.mocked(openURL).mockRejectedValueOnce(new Error('Unable to open URL'));

    await expect(urlOpenerAdapter.openUrl('sms:?body=Text')).rejects.toThrow('Unable to open URL');
  });
});

describe('openAppSettings', () => {
  it('opens the system settings', async () => {
    await urlOpenerAdapter.openAppSettings();

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  it('rejects when the settings cannot open', async () => {
    jest.mocked(openSettings).mockRejectedValueOnce(new Error('Unable to open app settings'));

    await expect(urlOpenerAdapter.openAppSettings()).rejects.toThrow('Unable to open app settings');
  });
});
