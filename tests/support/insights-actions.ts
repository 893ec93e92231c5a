import { screen, userEvent } from '@testing-library/react-native';
import type { Reaction } from '@dockleaf/core/reaction/reaction';
import { buildReaction, parseLocalTime } from './fixtures';
import { renderApp } from './render-app';
import type { TestOptions } from './test-services';
import { settleApp } from './user-actions';

export function renderInsights(reactions: Reaction[], options: TestOptions = {}) {
  return renderApp({ ...options, reactions, initialUrl: '/insights' });
}

export function buildReactions(length: number, overrides: Partial<Reaction> = {}) {
  return Array.from({ length }, () => buildReaction(overrides));
}

export function buildReactionAt(localTime: string, overrides: Partial<Reaction> = {}) {
  return buildReaction({ startedAt: parseLocalTime(localTime), ...overrides });
}

/** Queries by label, because the role of a tab is `button` on iOS and `tab` on Android. */
export async function pressTab(name: 'Journal' | 'Insights') {
  await userEvent.press(screen.getByLabelText(name));
  await settleApp();
}

/** Returns the text equivalent of the monthly chart, one item for each month. */
export function readChartMonths() {
  return (screen.getByRole('image').props.accessibilityLabel as string).split('. ');
}
