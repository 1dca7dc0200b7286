// Opens a fresh demo as an owner and as reception, and saves the README's picture.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { chromium, type Page } from '@playwright/test';
import sharp from 'sharp';

import { chromiumOptions } from '../e2e/support/chromium';

const PHONE = { width: 402, height: 874 };
const GAP = 24;

const dataDir = mkdtempSync(path.join(tmpdir(), 'vetpractice-pictures-'));
const demo = spawn(process.execPath, ['dist/vetpractice.js', 'demo'], {
  env: { DATA_DIR: dataDir, PORT: '0' },
});
let output = '';
demo.stdout.on('data', (text) => (output += text));

async function printed(pattern: RegExp): Promise<string> {
  while (!pattern.test(output)) await once(demo.stdout, 'data');
  return pattern.exec(output)?.[1] ?? '';
}

const url = await printed(/open at (\S+)/);
const browser = await chromium.launch(chromiumOptions());

async function signIn(email: string): Promise<Page> {
  const page = await browser.newPage({ viewport: PHONE, locale: 'en-GB', serviceWorkers: 'block' });
  await page.goto(url);
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page
    .getByLabel('One-time code')
    .first()
    .fill(await printed(new RegExp(`for ${email}: (\\d+)`)));
  return page;
}

const shots: Buffer[] = [];
async function shoot(page: Page, text: string | RegExp): Promise<void> {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  await page.waitForTimeout(1500);
  shots.push(await page.screenshot());
}

try {
  const [owner, desk] = [await signIn('anna@example.com'), await signIn('reception@example.com')];
  await shoot(owner, 'Bruno');
  await owner.getByRole('button', { name: /Bruno/ }).first().click();
  await owner.getByRole('tab', { name: 'Vaccinations' }).click();
  await shoot(owner, 'Due soon');
  await shoot(desk, 'Momo');

  const frame = { width: shots.length * (PHONE.width + GAP) + GAP, height: PHONE.height + 2 * GAP };
  mkdirSync('docs/pictures', { recursive: true });
  await sharp({ create: { ...frame, channels: 3, background: '#EEF3FF' } })
    .composite(
      shots.map((input, index) => ({ input, top: GAP, left: GAP + index * (PHONE.width + GAP) })),
    )
    .png({ palette: true })
    .toFile('docs/pictures/demo.png');
} finally {
  await browser.close();
  demo.kill();
  await once(demo, 'close');
  rmSync(dataDir, { recursive: true });
}
