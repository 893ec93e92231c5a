import { describe, expect, it, jest } from '@jest/globals';
import { AppState, type AppStateStatus } from 'react-native';
import { lifecycleAdapter } from './lifecycle-adapter';

const subscription = { remove: jest.fn() };
const addEventListener = jest.spyOn(AppState, 'addEventListener').mockReturnValue(subscription);

describe('addStateListener', () => {
  it.each<[AppStateStatus, string]>([
    ['active', 'active'],
    ['background', 'background'],
    ['inactive', 'inactive'],
    ['unknown', 'inactive'],
  ])('reports a change to %s as %s', (nativeState, expected) => {
    const listener = jest.fn();
    lifecycleAdapter.addStateListener(listener);
    const [eventName, emitChange] = addEventListener.mock.lastCall!;

    emitChange(nativeState);

    expect(eventName).toBe('change');
    expect(listener.mock.calls).toEqual([[expected]]);
  });

  it('returns a function that removes the subscription', () => {
    const removeListener = lifecycleAdapter.addStateListener(jest.fn());

    removeListener();

    expect(subscription.remove).toHaveBeenCalledTimes(1);
  });
});
