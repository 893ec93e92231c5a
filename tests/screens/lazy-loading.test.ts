import { expect, it, jest } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { buildReaction } from '../support/fixtures';
import { renderApp } from '../support/render-app';

function mockForbiddenModule(moduleName: string): never {
  throw new Error(`Launch evaluated the module ${moduleName}`);
}

jest.mock('react-native-chart-kit/v2', () => mockForbiddenModule('react-native-chart-kit'));
jest.mock('@dockleaf/core/insights/insights', () => mockForbiddenModule('insights'));
jest.mock('@dockleaf/core/export/html/html-report', () => mockForbiddenModule('html-report'));
jest.mock('papaparse', () => mockForbiddenModule('papaparse'));
jest.mock('fflate', () => mockForbiddenModule('fflate'));
jest.mock('zod', () => mockForbiddenModule('zod'));

it('shows the first row without evaluating chart, report, backup or validation code', async () => {
  await renderApp({ reactions: [buildReaction()] });

  expect(screen.getByText('Today, 8:40 AM')).toBeOnTheScreen();
});
