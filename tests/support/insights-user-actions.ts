import { screen } from '@testing-library/react-native';
import type { Reaction } from '@dockleaf/core/reaction/reaction';
import { renderApp } from './render-app';
import type { TestOptions } from './test-services';

export function renderInsights(reactions: Reaction[], options: TestOptions = {}) {
  return renderApp({ ...options, reactions, initialUrl: '/insights' });
}

/** Returns the text equivalent of the monthly chart, one item for each month. */
export function readChartMonths() {
  return (screen.getByRole('image').props.accessibilityLabel as string).split('. ');
}
