import { expect, type Page } from '@playwright/test';
import {
  clickButton,
  clickRadio,
  fillInput,
  openFirstRun,
  openJournal,
} from '../support/preview-actions';
import { applyTextScale, listClippedTexts } from '../support/preview-layout';
import { test } from '../support/preview-test';

const NOTES_LABEL = 'Notes (optional)';
const LONGEST_NOTE = 'Hives on both arms.\n'.repeat(100);
const FULLY_VISIBLE = { ratio: 1 };

async function openEditor(page: Page) {
  await openJournal(page, { reactionCount: 30 });
  await clickButton(page, 'Add');
  await clickRadio(page, /^Severity 2/);
}

test.describe('within the safe area of a 390×844 phone', () => {
  test.use({ viewport: { width: 390, height: 844 - 47 - 34 } });

  test('severity, triggers and symptoms fit without scrolling', async ({ page }) => {
    await openEditor(page);

    await clickButton(page, 'Food');

    await expect(page.getByRole('heading', { name: 'Severity' })).toBeInViewport(FULLY_VISIBLE);
    await expect(page.getByRole('button', { name: 'Breathing trouble' })).toBeInViewport(
      FULLY_VISIBLE,
    );
  });
});

test.describe('on a 320×568 phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('the urgent notice scrolls into view', async ({ page }) => {
    await openEditor(page);

    await clickButton(page, 'Breathing trouble');

    await expect(page.getByText(/^Happening now\?/)).toBeInViewport(FULLY_VISIBLE);
    await expect(page.getByText(/This entry can wait\.$/)).toBeInViewport(FULLY_VISIBLE);
  });
});

test.describe('a 2,000-character note', () => {
  test('keeps its input and Save in view', async ({ page }) => {
    await openEditor(page);
    const input = page.getByRole('textbox', { name: NOTES_LABEL });
    await input.scrollIntoViewIfNeeded();

    await input.fill(LONGEST_NOTE);

    await expect(input).toBeInViewport(FULLY_VISIBLE);
    await expect(page.getByRole('button', { name: 'Save' })).toBeInViewport(FULLY_VISIBLE);
  });

  test('does not make its Journal row taller than the next row', async ({ page }) => {
    await openEditor(page);
    await fillInput(page, NOTES_LABEL, LONGEST_NOTE);

    await clickButton(page, 'Save');
    await clickButton(page, 'Back');

    const noteRow = await page.getByRole('button', { name: /^Hives/ }).boundingBox();
    const nextRow = await page
      .getByRole('button', { name: / [AP]M/ })
      .nth(1)
      .boundingBox();
    expect(noteRow!.height).toBeLessThanOrEqual(nextRow!.height);
  });
});

test.describe('with 200% text on a 320-point screen', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('"I understand" is in view', async ({ page }) => {
    await openFirstRun(page);

    await applyTextScale(page, 2);

    await expect(page.getByRole('button', { name: 'I understand' })).toBeInViewport(FULLY_VISIBLE);
  });

  test('no label of the first run is clipped', async ({ page }) => {
    await openFirstRun(page);

    await applyTextScale(page, 2);

    expect(await listClippedTexts(page)).toEqual([]);
  });

  test('no label of the Editor is clipped', async ({ page }) => {
    // An empty journal has no suggestions, whose row scrolls beyond the viewport by design.
    await openJournal(page);
    await clickButton(page, 'Add');
    await clickRadio(page, /^Severity 2/);

    await applyTextScale(page, 2);

    expect(await listClippedTexts(page)).toEqual([]);
  });

  test('Save is in view', async ({ page }) => {
    await openEditor(page);

    await applyTextScale(page, 2);

    await expect(page.getByRole('button', { name: 'Save' })).toBeInViewport(FULLY_VISIBLE);
  });
});
