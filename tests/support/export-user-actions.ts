import { screen } from '@testing-library/react-native';
import { buildReaction } from './fixtures';
import { renderApp } from './render-app';
import type { TestOptions } from './test-services';

/** Opens Export by its deep link. By default the journal has one reaction with a note. */
export function renderExport(options: TestOptions = {}) {
  const reactions = [buildReaction({ notes: 'Private remark' })];
  return renderApp({ initialUrl: '/export', reactions, ...options });
}

export function queryShareButton() {
  return screen.queryByRole('button', { name: 'Share' });
}
