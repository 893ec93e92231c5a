import { readFile } from 'node:fs/promises';
import { expect, type Page } from '@playwright/test';
import { DISCLAIMER_LINE } from '@dockleaf/core/brand/brand';
import { parseCsvRows } from '../support/export-fixtures';
import { openSampleExport } from '../support/export-preview-actions';
import { listAccessibilityViolations } from '../support/preview-accessibility';
import { clickButton, clickRadio, selectPickerDates } from '../support/preview-actions';
import { test } from '../support/preview-test';

async function downloadFile(page: Page) {
  await clickButton(page, 'Generate');
  const [download] = await Promise.all([page.waitForEvent('download'), clickButton(page, 'Share')]);
  return {
    name: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}

async function openReportPreview(page: Page) {
  await clickButton(page, 'Generate');
  const [report] = await Promise.all([page.waitForEvent('popup'), clickButton(page, 'Preview')]);
  await expect(report.getByText(DISCLAIMER_LINE)).toBeVisible();
  return report;
}

test.beforeEach(async ({ page }) => {
  await openSampleExport(page, 45);
  await clickRadio(page, 'All');
});

test('a CSV download has a row for every reaction', async ({ page }) => {
  await clickRadio(page, /^CSV/);

  const { text } = await downloadFile(page);

  expect(parseCsvRows(text)).toHaveLength(45);
});

test('a custom range is in the name of the download', async ({ page }) => {
  await clickRadio(page, /^TXT/);
  await clickRadio(page, 'Custom');
  await selectPickerDates(page, ['2027-05-01', '2027-05-11']);

  const { name } = await downloadFile(page);

  expect(name).toBe('Allergy-journal_2027-05-01_to_2027-05-11.txt');
});

test('the stand-in for a PDF downloads as an HTML file that says what it is', async ({ page }) => {
  const { name, text } = await downloadFile(page);

  expect(name).toMatch(/\.html$/);
  expect(text).toContain('On a phone this report is a PDF.');
});

test('the report passes axe', async ({ page }) => {
  const report = await openReportPreview(page);

  expect(await listAccessibilityViolations(report)).toEqual([]);
});

test('the report forbids a page break inside a reaction', async ({ page }) => {
  const report = await openReportPreview(page);

  await report.emulateMedia({ media: 'print' });

  await expect(report.getByRole('article').first()).toHaveCSS('break-inside', 'avoid');
});

test('the report fits the width of a small phone', async ({ page }) => {
  const report = await openReportPreview(page);

  await report.setViewportSize({ width: 320, height: 568 });

  expect(await report.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
});
