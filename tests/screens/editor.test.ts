import { describe, expect, it } from '@jest/globals';
import { screen, userEvent } from '@testing-library/react-native';
import { router } from 'expo-router';
import { TEST_TIME } from '../support/fixtures';
import { renderApp } from '../support/render-app';
import { injectStatementFailure } from '../support/test-connection';
import { readReactions } from '../support/test-services';
import {
  advanceTimers,
  enterText,
  pressButton,
  pressButtonTwice,
  pressControl,
  runExternalEvent,
} from '../support/user-actions';

const NOTES_LABEL = 'Notes (optional)';
const URGENT_TITLE = 'Happening now? Seek urgent medical help.';
const URGENT_MESSAGE =
  'If you have prescribed epinephrine (adrenaline), use it. Call your local emergency number. This entry can wait.';

function renderEditor() {
  return renderApp({ initialUrl: '/reaction/new' });
}

async function renderValidForm() {
  const services = await renderEditor();
  await pressControl('radio', /^Severity 2/);
  await enterText(NOTES_LABEL, 'Tingling lips');
  return services;
}

describe('saving', () => {
  it('stores every field', async () => {
    const services = await renderValidForm();
    await pressButton('Food');
    await enterText('Which food? (optional)', ' Peanut ');
    await pressButton('Rash');
    await pressButton('1 h');
    await pressButton('Rest');
    await enterText('Location', 'Bistro');
    await pressControl('radio', 'Indoor');
    await pressButton('Stress: 0');

    await pressButton('Save');

    expect(await readReactions(services)).toMatchObject([
      {
        startedAt: TEST_TIME,
        severity: 2,
        triggers: [{ kind: 'food', detail: 'Peanut' }],
        symptoms: ['rash'],
        durationMin: 60,
        reliefs: [{ kind: 'rest' }],
        locationLabel: 'Bistro',
        setting: 'indoor',
        stress: 0,
        notes: 'Tingling lips',
      },
    ]);
  });

  it('asks for a severity, which has no default', async () => {
    await renderEditor();
    await pressButton('Rash');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/Choose a severity/);
  });

  it('clears the content error when a symptom is selected', async () => {
    await renderEditor();
    await pressButton('Save');

    await pressButton('Rash');

    expect(screen.queryByText(/at least one trigger/)).not.toBeOnTheScreen();
  });

  it('keeps an oversized note and says how long it may be', async () => {
    await renderValidForm();
    await enterText(NOTES_LABEL, 'a'.repeat(2001));

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/2000 characters or fewer/);
    expect(screen.getByLabelText(NOTES_LABEL)).toHaveDisplayValue('a'.repeat(2001));
  });

  it('stores one reaction when Save is pressed twice', async () => {
    const services = await renderValidForm();

    await pressButtonTwice('Save');

    expect(await readReactions(services)).toHaveLength(1);
  });

  it('ignores a second press that arrives on the next screen', async () => {
    await renderValidForm();
    await userEvent.press(screen.getByRole('button', { name: 'Save' }));
    await advanceTimers(1);
    await advanceTimers(1);
    await advanceTimers(1);

    await pressButton('Log again');

    expect(screen).not.toHavePathname('/reaction/new');
  });

  it('shows an error and keeps the form when the database rejects the write', async () => {
    const services = await renderValidForm();
    injectStatementFailure(services.connection, (sql) => sql === 'COMMIT');

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/wasn’t saved/);
    expect(screen.getByLabelText(NOTES_LABEL)).toHaveDisplayValue('Tingling lips');
  });
});

describe('urgent notice', () => {
  it.each([
    ['button', 'Breathing trouble'],
    ['radio', 'Severity 5, Severe'],
  ])('appears for the %s %j', async (role, name) => {
    await renderEditor();

    await pressControl(role, name);

    expect(screen.getByText(URGENT_TITLE)).toBeOnTheScreen();
    expect(screen.getByText(URGENT_MESSAGE)).toBeOnTheScreen();
  });

  it('shows once, beneath the control that raised it last', async () => {
    await renderEditor();
    await pressButton('Breathing trouble');

    await pressControl('radio', 'Severity 5, Severe');

    const texts = screen.getAllByText(/^(Symptoms|Happening now.*)$/);
    expect(texts.map((text) => text.props.children)).toEqual([URGENT_TITLE, 'Symptoms']);
  });

  it('does not block the save', async () => {
    const services = await renderValidForm();
    await pressButton('Breathing trouble');

    await pressButton('Save');

    expect(await readReactions(services)).toHaveLength(1);
  });
});

describe('leaving', () => {
  it('closes an unchanged form without asking', async () => {
    await renderEditor();

    await pressButton('Cancel');

    expect(screen).toHavePathname('/');
  });

  it('asks before system back navigation leaves a changed form', async () => {
    await renderValidForm();

    await runExternalEvent(router.back);

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('keeps the form on Keep editing', async () => {
    await renderValidForm();
    await pressButton('Cancel');

    await pressButton('Keep editing');

    expect(screen.getByLabelText(NOTES_LABEL)).toHaveDisplayValue('Tingling lips');
  });

  it('returns to the Journal on Discard', async () => {
    await renderValidForm();
    await pressButton('Cancel');

    await pressButton('Discard');

    expect(screen).toHavePathname('/');
  });
});

describe('typing', () => {
  it.each([NOTES_LABEL, 'Location', 'Which food? (optional)', 'Medication name'])(
    'in %j renders no other labeled control',
    async (label) => {
      await renderValidForm();
      await pressButton('Food');
      await pressButton('Medication taken');
      const propsBefore = screen.getAllByLabelText(/./).map((control) => control.props);

      await enterText(label, '7');

      const renderedLabels = screen
        .getAllByLabelText(/./)
        .filter((control) => !propsBefore.includes(control.props))
        .map(({ props }) => props.accessibilityLabel);
      expect(renderedLabels).toEqual([label]);
    },
  );
});
