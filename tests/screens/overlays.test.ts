import { describe, expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { buildReaction } from '../support/fixtures';
import { renderApp } from '../support/render-app';
import { enterText, pressButton, pressControl, runExternalEvent } from '../support/user-actions';

const reactions = [buildReaction()];

function openSettingsLink() {
  return runExternalEvent(() => router.navigate('/settings'));
}

describe('a link that opens another screen', () => {
  it('closes a dialog', async () => {
    await renderApp({ reactions });
    await pressButton('Triggers filter: Any');

    await openSettingsLink();

    expect(screen.queryByText('Show reactions with any of these.')).toBeNull();
  });

  it('closes a menu', async () => {
    await renderApp({ reactions });
    await pressButton('Journal menu');

    await openSettingsLink();

    expect(screen.queryByRole('menuitem', { name: 'Export' })).toBeNull();
  });

  it('closes the date range picker', async () => {
    await renderApp({ reactions, initialUrl: '/export' });
    await pressControl('radio', 'Custom');

    await openSettingsLink();

    expect(screen.queryByText('Done', { includeHiddenElements: true })).toBeNull();
  });

  it('closes the date picker', async () => {
    await renderApp({ initialUrl: '/reaction/new' });
    await pressButton(/Start date/);

    await openSettingsLink();

    expect(screen.queryByText('Done', { includeHiddenElements: true })).toBeNull();
  });
});

describe('a dialog', () => {
  it('hides the form behind it from screen readers', async () => {
    await renderApp({ initialUrl: '/settings/reminders/new' });
    await enterText('Label (optional)', 'Evening');

    await pressButton('Cancel');

    expect(screen.queryByLabelText('Label (optional)')).toBeNull();
  });

  it('limits its height in points, because iOS resolves a percentage against the content', async () => {
    await renderApp({ reactions });

    await pressButton('Triggers filter: Any');

    const { maxHeight } = StyleSheet.flatten(screen.getByTestId('modal-surface').props.style);
    expect(maxHeight).toEqual(expect.any(Number));
  });
});
