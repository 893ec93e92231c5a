import { describe, expect, it } from 'vitest';
import { parseLaunchParameters } from './launchParameters';

describe('parseLaunchParameters', () => {
  it('changes nothing without a URL', () => {
    expect(parseLaunchParameters(null)).toEqual({ isDevMenuHidden: false, reactionCount: 0 });
  });

  it('reads every parameter', () => {
    const query =
      'billingState=Lapsed&notificationPermission=denied&devMenu=hidden&reactionCount=25';

    expect(parseLaunchParameters(`exp://127.0.0.1:8081/--/?${query}`)).toEqual({
      billingState: 'lapsed',
      notificationPermission: 'denied',
      isDevMenuHidden: true,
      reactionCount: 25,
    });
  });

  it.each([
    ['billingState', 'trial'],
    ['reactionCount', '-1'],
    ['reactionCount', '100001'],
  ])('names %s when its value is %s', (name, value) => {
    expect(() => parseLaunchParameters(`http://localhost/?${name}=${value}`)).toThrow(
      `${name} "${value}"`,
    );
  });
});
