import { describe, expect, it } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { JOURNAL_PAGE_SIZE } from '@/services/journal-service';
import { buildReaction, buildReactionAt, buildReactions } from '../support/fixtures';
import { renderApp } from '../support/render-app';
import { injectStatementFailure } from '../support/test-connection';
import {
  enterText,
  pressButton,
  pressButtonTwice,
  pressControl,
  resumeAppAfter,
  runExternalEvent,
} from '../support/user-actions';

const reactions = [
  buildReaction({ triggers: [{ kind: 'pollen', detail: 'Birch' }] }),
  buildReactionAt('2027-05-10T19:15', {
    severity: 5,
    triggers: [{ kind: 'food', detail: 'Crème' }],
    symptoms: ['rash'],
  }),
  buildReactionAt('2027-03-02T12:00', { triggers: [{ kind: 'food', detail: 'Kiwi' }] }),
];

function listRowTitles() {
  return screen.queryAllByText(/^(Birch|Crème|Kiwi)$/).map((title) => title.props.children);
}

async function selectKindFilter(filterName: RegExp, kindLabel: string) {
  await pressButton(filterName);
  await pressButton(kindLabel);
  await pressButton('Done');
}

describe('list', () => {
  it('groups reactions by month, newest first', async () => {
    await renderApp({ reactions });

    const texts = screen.getAllByText(/^(\w+ 2027|Birch|Crème|Kiwi)$/);

    expect(texts.map((text) => text.props.children)).toEqual([
      'May 2027',
      'Birch',
      'Crème',
      'March 2027',
      'Kiwi',
    ]);
  });

  it('loads the next page at the end of the list', async () => {
    const reactionCount = JOURNAL_PAGE_SIZE + 1;
    await renderApp({ reactions: buildReactions(reactionCount) });
    const list = screen.UNSAFE_getByType(FlatList);

    await runExternalEvent(() => fireEvent(list, 'endReached'));

    expect(list.props.data.filter((item) => 'severity' in item)).toHaveLength(reactionCount);
  });

  it('loads again on Retry after a read failure', async () => {
    const services = await renderApp({ reactions });
    const removeFailure = injectStatementFailure(services.connection, () => true);
    await pressButton(/^Monday, May 10/);
    removeFailure();

    await pressButton('Retry');

    expect(listRowTitles()).toEqual(['Crème']);
  });

  it('keeps its rows when a reload fails', async () => {
    const services = await renderApp({ reactions });
    injectStatementFailure(services.connection, () => true);

    await resumeAppAfter(services, 0);

    expect(listRowTitles()).toHaveLength(3);
  });

  it('opens one Editor when Add is pressed twice', async () => {
    await renderApp({ reactions });

    await pressButtonTwice('Add');
    await pressButton('Cancel');

    expect(screen).toHavePathname('/');
  });
});

describe('day strip', () => {
  it('labels a day with its worst severity', async () => {
    await renderApp({ reactions });

    expect(screen.getByLabelText('Monday, May 10, worst severity Severe')).toBeOnTheScreen();
  });

  it('filters to the pressed day', async () => {
    await renderApp({ reactions });

    await pressButton(/^Monday, May 10/);

    expect(listRowTitles()).toEqual(['Crème']);
  });

  it('does not change the start date of a new reaction', async () => {
    await renderApp({ reactions });
    await pressButton(/^Monday, May 10/);

    await pressButton('Add');

    expect(screen.getByLabelText('Start date: Today')).toBeOnTheScreen();
  });
});

describe('filters', () => {
  it('select by a date preset', async () => {
    await renderApp({ reactions });

    await pressButton(/^Dates filter/);
    await pressControl('menuitem', 'Last 30 days');

    expect(listRowTitles()).toEqual(['Birch', 'Crème']);
  });

  it('select by trigger and symptom together', async () => {
    await renderApp({ reactions });

    await selectKindFilter(/^Triggers filter/, 'Food');
    await selectKindFilter(/^Symptoms filter/, 'Itching');

    expect(listRowTitles()).toEqual(['Kiwi']);
  });

  it('show "No matches" when nothing passes', async () => {
    await renderApp({ reactions });

    await selectKindFilter(/^Triggers filter/, 'Dust');

    expect(screen.getByText('No matches')).toBeOnTheScreen();
  });

  it('can be cleared from "No matches"', async () => {
    await renderApp({ reactions });
    await selectKindFilter(/^Triggers filter/, 'Dust');

    await pressButton('Clear filters');

    expect(listRowTitles()).toHaveLength(3);
  });
});

describe('search', () => {
  async function searchJournal(text: string) {
    await renderApp({ reactions, billingState: 'lapsed' });
    await pressButton('Search');
    await enterText('Search your journal', text);
  }

  it('ignores case and accents', async () => {
    await searchJournal('creme');

    expect(listRowTitles()).toEqual(['Crème']);
  });

  it('combines with the filters', async () => {
    await searchJournal('food');

    await selectKindFilter(/^Symptoms filter/, 'Itching');

    expect(listRowTitles()).toEqual(['Kiwi']);
  });

  it('is cleared when it is closed', async () => {
    await searchJournal('creme');

    await pressButton('Close search');

    expect(listRowTitles()).toHaveLength(3);
  });
});
