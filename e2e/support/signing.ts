import type { Page } from '@playwright/test';

import { button } from './checks';

export async function drawSignature(page: Page, points = 30) {
  const pad = page.getByRole('img', { name: 'Signature pad' });
  await pad.hover({ position: { x: 20, y: 80 } });
  const { x, y } = (await pad.boundingBox())!;
  await page.mouse.down();
  for (let at = 1; at < points; at++) {
    await page.mouse.move(x + 20 + at * 7, y + 80 + Math.sin(at) * 30);
  }
  await page.mouse.up();
}

function choose(page: Page, question: string, answer: string) {
  return page
    .getByRole('radiogroup', { name: question })
    .getByRole('radio', { name: answer, exact: true })
    .click();
}

export async function answerHistory(page: Page) {
  await choose(page, 'appetite', 'Normal');
  await choose(page, 'any medication', 'No');
}

/** Waits for the document of that title, answers the sample history's questions, signs and submits. */
export async function signDocument(page: Page, title: string) {
  await page.getByRole('heading', { name: title }).waitFor();
  if (title === 'Medical history form') await answerHistory(page);
  await drawSignature(page);
  await button(page, 'Submit').click();
}
