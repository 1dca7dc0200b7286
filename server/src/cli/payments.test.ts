import { expect, onTestFinished, test, vi } from 'vitest';

import { sendBill } from '../../test/fixtures/billing';
import { openWorld } from '../../test/localWorld';
import { startKlarnaMock } from '../../test/providers/klarnaMock';
import { paymentsCommand } from './payments';

const world = await openWorld({ settings: { paymentStandIn: false } });
vi.mock('./withDatabase', () => ({ withDatabase: (work) => work(world.context) }));

test('payments sets up and removes providers, and prints no secret', async () => {
  const klarna = await startKlarnaMock();
  onTestFinished(klarna.close);
  const printed = vi.spyOn(console, 'log').mockImplementation(() => {});
  const run = (line: string) => paymentsCommand.parseAsync(line.split(' '), { from: 'user' });
  const [practice] = [await world.practice({ name: 'Hofweg' }), await world.practice()];
  const bill = await sendBill(practice, await practice.owner());
  const where = `--mode sandbox --api-url ${klarna.url}`;
  const addKlarna = `klarna ${where} --username K1 --country de`;

  vi.stubEnv('PAYMENT_SECRET', '');
  await expect(run(addKlarna)).rejects.toThrow(/PAYMENT_SECRET/);
  vi.stubEnv('PAYMENT_SECRET', 'klarna-secret');
  await expect(run(addKlarna)).rejects.toThrow(/--practice/);
  await expect(run(`${addKlarna}u`)).rejects.toThrow(/^--country/);

  await run(`${addKlarna} --practice hofweg`);
  await run(`paypal ${where} --client-id A --webhook-id B --google-pay --practice hofweg`);
  expect((await bill.read()).methods).toEqual(['paypal', 'google_pay', 'klarna']);
  await run('remove paypal --practice hofweg');
  expect((await bill.read()).methods).toEqual(['klarna']);

  expect(await bill.pay('klarna')).toContain(klarna.url);
  await expect(run('remove klarna --practice hofweg')).rejects.toThrow(/under way/);
  expect(printed.mock.calls.join()).not.toContain('klarna-secret');
});
