import type { Page } from '@playwright/test';
import { createPet } from '@vetpractice/contract/pets';
import { createRecord } from '@vetpractice/contract/records';

import { pdfSaying, picture, upload } from '../server/test/fixtures/files';
import { button, DESK, expect, expectAccessible, field, goOffline, seen, test } from './support';

const BRUNO = { body: { name: 'Bruno', species: 'dog' } } as const;

async function choose(page: Page, label: string, name: string, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, label).click();
  await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

/** A short MP4, recorded by the browser itself. */
async function recordVideo(page: Page) {
  const bytes = await page.evaluate(async () => {
    const canvas = document.createElement('canvas');
    const recorder = new MediaRecorder(canvas.captureStream(), {
      mimeType: 'video/mp4',
      videoKeyFrameIntervalCount: 2,
    });
    const chunks: Blob[] = [];
    recorder.ondataavailable = ({ data }) => chunks.push(data);
    recorder.start(100);
    while (chunks.filter(({ size }) => size > 0).length < 3) {
      canvas.getContext('2d')!.fillRect(Math.random() * 300, 0, 9, 150);
      await new Promise(requestAnimationFrame);
    }
    await new Promise((resolve) => Object.assign(recorder, { onstop: resolve }).stop());
    return [...new Uint8Array(await new Blob(chunks).arrayBuffer())];
  });
  return Buffer.from(bytes);
}

test('Acceptance check 10: offline, a viewed X-ray shows with its stamp and booking is off', async ({
  practice: { manager },
  owner,
  openPage,
}) => {
  const params = { id: (await owner.call(createPet, BRUNO)).id };
  const fileUrl = (await upload(manager, await picture().jpeg().toBuffer())).body.url;
  const body = { type: 'xray', title: 'Left hip', date: '2027-01-04', fileUrl } as const;
  await manager.call(createRecord, { params, body });
  const luna = await owner.call(createPet, { body: { name: 'Luna', species: 'horse' } });
  await manager.call(createRecord, {
    params: { id: luna.id },
    body: { type: 'blood', title: 'Blood count', date: '2027-01-05' },
  });

  const page = await openPage(owner, `/pet/${params.id}`, { serviceWorkers: 'allow' });
  const xray = page.getByRole('img', { name: 'Left hip' });
  await button(page, /Left hip/).click();
  await expect(seen(page, 'Saved on this device')).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toContain('Blood count');

  await goOffline(page);
  await page.reload();
  await expect(xray).toHaveJSProperty('naturalWidth', 600);
  await expect(seen(page, /Last updated: Today, 09:\d\d/)).toBeVisible();
  const { width } = (await xray.boundingBox())!;
  await button(page, 'Zoom in').click();
  await expect.poll(async () => (await xray.boundingBox())!.width).toBeCloseTo(width * 1.5, 0);
  await expectAccessible(page);

  await page.goto(`/pet/${luna.id}`);
  await expect(button(page, /Blood count/)).toBeVisible();
  await expect(seen(page, /Last updated/)).toBeVisible();
  await expectAccessible(page);
  await page.goto('/appointments');
  await expect(button(page, /^Book/).first()).toBeDisabled();
});

test('staff file a report and a medication; the owner reads them until one is withdrawn', async ({
  practice: { manager },
  owner,
  openPage,
}) => {
  const { id } = await owner.call(createPet, BRUNO);
  const desk = await openPage(manager, `/staff/pet/${id}?tab=file`, DESK);
  await button(desk, 'Add medication').click();
  await field(desk, 'Medicine').fill('Meloxicam');
  await field(desk, 'Dose').fill('1.5 mg');
  await field(desk, 'How often').fill('Once a day');
  await expectAccessible(desk);
  await button(desk, 'Save').click();

  await button(desk, 'Add record').click();
  await desk.getByRole('radio', { name: 'Blood' }).click();
  await field(desk, 'Title').fill('Blood count');
  await choose(desk, 'Choose a file', 'notes.pdf', Buffer.from('Only text'));
  await expect(seen(desk, 'Only JPEG, PNG, PDF and MP4 files are accepted')).toBeVisible();
  await desk.route('**/api/files', (route) => route.abort(), { times: 1 });
  await choose(desk, 'Choose a file', 'blood.pdf', pdfSaying('All values normal'));
  await button(desk, 'Try again').click();
  await expect(seen(desk, /^Uploaded$/)).toBeVisible();
  await expectAccessible(desk);
  await button(desk, 'Save').click();

  const phone = await openPage(owner, `/pet/${id}`);
  await expect(seen(phone, '1.5 mg · Once a day')).toBeVisible();
  await phone.getByRole('radio', { name: 'X-ray' }).click();
  await expect(seen(phone, 'No records of this type')).toBeVisible();
  await phone.getByRole('radio', { name: 'Blood' }).click();
  await button(phone, /Blood count/).click();
  await expect(phone.locator('canvas')).toHaveText('All values normal');
  await expectAccessible(phone);

  const copies = () =>
    phone.evaluate(
      async (name) => (await (await caches.open(name)).keys()).length,
      `user/${owner.id}`,
    );
  expect(await copies()).toBe(1);
  await button(desk, /Blood count/).click();
  await button(desk, 'Withdraw from this file').click();
  await button(desk, 'Withdraw').click();
  await expect(seen(phone, 'This is no longer available')).toBeVisible();
  await expect.poll(copies).toBe(0);
});

test('an owner gives a pet a photo and plays its ultrasound video', async ({
  practice: { manager },
  owner,
  openPage,
}) => {
  const { id } = await owner.call(createPet, BRUNO);
  const page = await openPage(owner, `/pet/${id}/edit`);
  const uploaded = page.waitForResponse('**/api/files');
  await choose(page, 'Choose a photo', 'bruno.png', await picture().png().toBuffer());
  await uploaded;
  await expect(page.getByRole('progressbar', { name: 'Uploading' })).toBeHidden();
  await button(page, 'Save').click();
  await expect(page).not.toHaveURL(/edit/);

  const fileUrl = (await upload(manager, await recordVideo(page))).body.url;
  const body = { type: 'ultrasound', title: 'Heart', date: '2027-01-04', fileUrl } as const;
  await manager.call(createRecord, { params: { id }, body });
  await page.goto(`/pet/${id}`);
  await expect(page.getByTestId('photo').locator('img')).toHaveJSProperty('naturalWidth', 600);
  await button(page, /Heart/).click();
  await expect(page.locator('video')).toHaveJSProperty('videoWidth', 300);
  await expect(seen(page, 'Saved on this device')).toBeVisible();
});
