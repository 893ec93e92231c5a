import { beforeEach, describe, expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { launchApp, renderApp } from '../support/render-app';
import { enterText, pressButton, pressControl } from '../support/user-actions';

describe('archived field kept', () => {
  beforeEach(async () => {
    const services = await renderApp({ initialUrl: '/settings/custom-fields' });
    await pressButton('Add field');
    await enterText('Field name', 'Meal');
    await pressButton('Save');

    await launchApp(services, '/reaction/new');
    await pressControl('radio', 'Severity 3, Moderate');
    await pressButton('Food');
    await enterText('Meal', 'Pad thai');
    await pressButton('Save');
    await pressButton('Back');

    await pressButton('Settings');
    await pressButton('Custom Fields, 1');
    await pressButton('Meal, Text');
    await pressButton('Archive field');
    await pressButton('Archive');
    await pressButton('Back');
    await pressButton('Back');
  });

  it('hides the field in the Editor', async () => {
    await pressButton('Add');

    expect(screen.getByLabelText('Notes (optional)')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Meal')).not.toBeOnTheScreen();
  });

  it('still shows the value in the old entry', async () => {
    await pressButton(/^Food, Today/);

    expect(screen.getByText('Meal')).toBeOnTheScreen();
    expect(screen.getByText('Pad thai')).toBeOnTheScreen();
  });
});
