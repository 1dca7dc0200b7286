// Plays one visit in a fresh demo, as an owner and as reception, and saves the README's pictures.
import { spawn } from 'node:child_process';
import { createHmac } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { chromium, type Page } from '@playwright/test';
import { dayCodeOf } from '@vetpractice/contract/checkin';
import sharp from 'sharp';

import { fakeCamera } from '../e2e/support/camera';
import { button, field, seen } from '../e2e/support/checks';
import { signDocument } from '../e2e/support/signing';

const PHONE = { width: 402, height: 874 };
const DESK = { width: 1254, height: PHONE.height };
const GAP = 24;
/** Toasts leave and animations end within this. */
const SETTLE_MS = 4500;

const dataDir = mkdtempSync(path.join(tmpdir(), 'vetpractice-pictures-'));
const demo = spawn(process.execPath, ['dist/vetpractice.js', 'demo'], {
  env: { DATA_DIR: dataDir, PORT: '0', TZ: 'UTC' },
  stdio: ['ignore', 'pipe', 'inherit'],
});
let output = '';
demo.stdout.on('data', (text) => (output += text));

async function printed(pattern: RegExp): Promise<string> {
  while (!pattern.test(output)) await once(demo.stdout, 'data');
  return pattern.exec(output)?.[1] ?? '';
}

const url = await printed(/open at (\S+)/);
const camera = fakeCamera();
const browser = await chromium.launch(camera.launchOptions);

async function signIn(email: string, viewport: typeof PHONE): Promise<Page> {
  const page = await browser.newPage({
    viewport,
    locale: 'en-GB',
    timezoneId: 'UTC',
    permissions: ['notifications'],
    serviceWorkers: 'block',
  });
  await page.goto(url);
  await field(page, 'E-mail address').fill(email);
  await button(page, 'Send code').click();
  const code = await printed(new RegExp(`for ${email}: (\\d+)`));
  await page.getByLabel('One-time code').first().fill(code);
  return page;
}

async function shoot(page: Page, text: string | RegExp): Promise<Buffer> {
  await seen(page, text).waitFor();
  await page.mouse.move(0, 0);
  await page.waitForTimeout(SETTLE_MS);
  return page.screenshot();
}

async function saveRow(name: string, shots: Buffer[]): Promise<void> {
  const layers = [];
  let left = GAP;
  for (const input of shots) {
    layers.push({ input, left, top: GAP });
    left += (await sharp(input).metadata()).width + GAP;
  }
  const height = PHONE.height + 2 * GAP;
  await sharp({ create: { width: left, height, channels: 3, background: '#E3E3E3' } })
    .composite(layers)
    .png({ palette: true, colours: 128, dither: 0 })
    .toFile(`docs/pictures/${name}.png`);
}

/** Opens the day's code at reception, and holds it in front of the owner's camera. */
async function showCode(desk: Page): Promise<void> {
  const reply = desk.waitForResponse(/checkin-secret/);
  await button(desk, 'Code').click();
  const { checkinSecret } = (await (await reply).json()) as { checkinSecret: string };
  const practiceId = (await reply).url().split('/').at(-2) ?? '';
  const today = new Date().toISOString().slice(0, 10);
  const hmac = createHmac('sha256', checkinSecret).update(today).digest();
  camera.pointAt(dayCodeOf(practiceId, hmac).payload, 3);
  await desk.goBack();
}

async function book(owner: Page): Promise<Buffer> {
  await button(owner, /^Book/).first().click();
  await owner.getByRole('radio', { name: /Bruno/ }).click();
  await owner.getByRole('radio', { name: 'Check-up' }).click();
  const shot = await shoot(owner, 'Earliest free time');
  await button(owner, /Earliest free time/).click();
  await button(owner, 'Confirm booking').click();
  return shot;
}

/** Loops that shrink towards the right, as handwriting does. */
async function scribble(owner: Page): Promise<void> {
  const pad = owner.getByRole('img', { name: 'Signature pad' });
  await pad.hover({ position: { x: 50, y: 105 } });
  const { x = 0, y = 0 } = (await pad.boundingBox()) ?? {};
  await owner.mouse.down();
  for (let turn = 0; turn < 44; turn += 0.5) {
    const height = 12 + 30 * Math.cos(turn / 7.5) ** 6;
    const lift = height * (1 - Math.cos(turn));
    await owner.mouse.move(x + 50 + turn * 5 + 11 * Math.sin(turn) + lift / 4, y + 105 - lift);
  }
  await owner.mouse.up();
}

async function sign(owner: Page): Promise<Buffer> {
  await button(owner, /To sign/)
    .first()
    .click();
  await scribble(owner);
  const shot = await shoot(owner, 'Your signature');
  await button(owner, 'Submit').click();
  await signDocument(owner, 'Anaesthetic information');
  await signDocument(owner, 'Data protection agreement');
  await signDocument(owner, 'Medical history form');
  await seen(owner, 'All signed').waitFor();
  return shot;
}

async function scan(owner: Page): Promise<Buffer> {
  await owner.goto(url);
  // The scanner would read the code and move on before the picture is taken, so it is held back.
  const resume = await owner.evaluateHandle(() => {
    const { prototype } = CanvasRenderingContext2D;
    const { drawImage } = prototype;
    prototype.drawImage = () => undefined;
    return () => void Object.assign(prototype, { drawImage });
  });
  await button(owner, /scan the code at reception/).click();
  const shot = await shoot(owner, 'Type the 6 digits');
  await resume.evaluate((run) => run());
  return shot;
}

try {
  const owner = await signIn('anna@example.com', PHONE);
  const desk = await signIn('reception@example.com', DESK);
  await showCode(desk);
  const visit = [await book(owner), await sign(owner), await scan(owner)];

  await owner.getByRole('radio', { name: 'Car' }).click();
  visit.push(await shoot(owner, 'Where will you wait?'));
  await button(desk, 'Call: Bruno').click();
  await button(desk, 'Room 2').click();
  visit.push(await shoot(owner, 'Please come in, room 2'));
  await button(owner, 'On my way').click();
  const board = await shoot(desk, 'On my way');

  await owner.goto(`${url}/pets`);
  await button(owner, /^Bruno/)
    .first()
    .click();
  await owner.getByRole('tab', { name: 'Vaccinations' }).click();
  await saveRow('visit', visit);
  await saveRow('board-and-certificate', [board, await shoot(owner, 'Due soon')]);
} finally {
  await browser.close();
  demo.kill();
  await once(demo, 'close');
  rmSync(dataDir, { recursive: true });
}
