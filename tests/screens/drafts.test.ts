import { describe, expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { launchApp, renderApp } from '../support/render-app';
import { enterText, pressButton, pressControl, resumeAppAfter } from '../support/user-actions';

const DRAFT_TITLE = 'You have an unsaved entry';
const NOTES_LABEL = 'Notes (optional)';

async function renderUnsavedForm() {
  const services = await renderApp({ initialUrl: '/reaction/new' });
  await enterText(NOTES_LABEL, 'Tingling lips');
  return services;
}

describe('a draft', () => {
  it('is offered after the app was killed', async () => {
    await launchApp(await renderUnsavedForm());

    await pressButton('Continue editing');

    expect(screen.getByLabelText(NOTES_LABEL)).toHaveDisplayValue('Tingling lips');
  });

  it('opens without a subscription', async () => {
    const services = await renderUnsavedForm();
    services.billing.setState('lapsed');
    await launchApp(services);

    await pressButton('Continue editing');

    expect(screen.getByLabelText(NOTES_LABEL)).toHaveDisplayValue('Tingling lips');
  });

  it('is removed by saving', async () => {
    const services = await renderUnsavedForm();
    await pressControl('radio', /^Severity 1/);
    await pressButton('Save');

    await launchApp(services);

    expect(screen.queryByText(DRAFT_TITLE)).not.toBeOnTheScreen();
  });

  it('is removed by discarding the form', async () => {
    const services = await renderUnsavedForm();
    await pressButton('Cancel');
    await pressButton('Discard');

    await launchApp(services);

    expect(screen.queryByText(DRAFT_TITLE)).not.toBeOnTheScreen();
  });

  it('can be discarded from the Journal', async () => {
    await launchApp(await renderUnsavedForm());

    await pressButton('Discard draft');
    await pressButton('Discard');

    expect(screen.queryByText(DRAFT_TITLE)).not.toBeOnTheScreen();
  });

  it('is not offered after its changes were undone', async () => {
    await resumeAppAfter(await renderUnsavedForm(), 0);

    await enterText(NOTES_LABEL, '');
    await pressButton('Cancel');

    expect(screen).toHavePathname('/');
    expect(screen.queryByText(DRAFT_TITLE)).not.toBeOnTheScreen();
  });
});
