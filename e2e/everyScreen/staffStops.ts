import type { Page } from '@playwright/test';
import { updateMe } from '@vetpractice/contract/auth';

import type { Person } from '../../server/test/world';
import { button, expect } from '../support';
import { mondayMorning } from './mondayMorning';
import type { Scene } from './scene';
import type { Stop } from './tour';

type Steps = NonNullable<Stop['steps']>;

/** Presses the buttons with these texts of the app, one after the other. */
const press =
  (...keys: string[]): Steps =>
  async (page, t) => {
    for (const key of keys) await button(page, t(key)).last().click();
  };

/** A long list draws only the rows in sight, so this scrolls until the button is there. */
const onRow =
  (action: string, pet: string): Steps =>
  async (page, t) => {
    const wanted = button(page, `${t(`checkin.actions.${action}`)}: ${pet}`);
    await page.mouse.move(300, 300);
    const scrollOn = async () => {
      if (await wanted.count()) return true;
      await page.mouse.wheel(0, 400);
      return false;
    };
    await expect.poll(scrollOn, { intervals: [200] }).toBe(true);
    await wanted.click();
  };

const firstChoice = (page: Page) => page.getByRole('radio').first().click();

export async function staffStops(scene: Scene): Promise<Stop[]> {
  const { world, language, practice, vet, visits, bills } = scene;
  const { dog } = scene.pets;
  const day = await mondayMorning(scene);
  const founder = (await world.practice({ language })).manager;
  founder.user = await founder.call(updateMe, { body: { language } });
  const by =
    (as: Person) =>
    (name: string, path: string, steps?: Steps): Stop => ({
      name: `staff-${name}`,
      as,
      address: `/staff/${path}`,
      steps,
    });
  const stop = by(practice.manager);
  const patient = `pet/${dog.id}`;

  return [
    by(founder)('first-day', 'today'),
    stop('today', 'today'),
    stop('today-call', 'today', onRow('callAgain', 'Momo')),
    stop('today-more', 'today', onRow('more', 'Momo')),
    stop('today-paper', 'today', onRow('checkIn', dog.name)),
    stop('today-walk-in', 'today', press('checkin.walkIn.title')),
    stop('today-known', 'today', press('checkin.walkIn.title', 'checkin.walkIn.known')),
    stop('requests', 'requests'),
    stop('requests-decline', 'requests', press('booking.decline.short')),
    stop('book', 'book', press('pets.client.add')),
    stop('appointment', `appointment/${visits.today.id}`),

    stop('patients', 'patients'),
    stop('client', `client/${dog.clientId}`),
    stop('client-edit', `client/${dog.clientId}/edit`),
    stop('client-new', 'client/new'),
    stop('invite', 'invite'),
    stop('pet', patient),
    stop('pet-file', `${patient}?tab=file`),
    stop('pet-vaccinations', `${patient}?tab=vaccinations`),
    stop('pet-deceased', `${patient}/edit`, press('vaccinations.deceased.mark')),
    stop('pet-new', `pet/new?clientId=${dog.clientId}`),
    stop('vaccinate', `vaccinate/${dog.id}`, firstChoice),
    stop('record-new', `record/new?petId=${dog.id}`),
    stop('medication-new', `medication/new?petId=${dog.id}`),
    stop('medication', `medication/${scene.medication.id}`),
    stop('plan-new', `plan/new?petId=${dog.id}`),
    stop('plan', `plan/${scene.task.id}`),

    stop('billing', 'billing'),
    stop('bill-new', `invoice/new?clientId=${dog.clientId}`),
    stop('bill-edit', `invoice/${day.draft.id}/edit`),
    stop('bill-draft', `invoice/${day.draft.id}`),
    stop('bill-payment', `invoice/${bills.open.id}`, press('billing.staff.record')),

    stop('content', 'content'),
    stop('hours', 'hours'),
    stop('hours-new', 'hours/new'),
    stop('hours-edit', `hours/${scene.hours.id}`),
    stop('hours-single', 'hours/single'),
    stop('closures', 'closures'),
    stop('closure', `closures/${day.closure.id}`),
    stop('closure-new', 'closures/new'),
    stop('templates', 'templates'),
    stop('template', `templates/${day.template.id}`),
    stop('articles', 'articles'),
    stop('article', `articles/${scene.article.id}`),
    stop('practice', 'practice'),
    stop('team', 'team'),
    stop('team-member', 'team', (page) =>
      page.getByRole('button', { name: vet.user.name }).click(),
    ),
    stop('displays', 'displays'),
    {
      name: 'staff-display',
      as: null,
      address: '/display',
      steps: async (page, t) => {
        const keep = (token: string) => localStorage.setItem('secret/displayToken', token);
        await page.evaluate(keep, day.display.token);
        await page.reload();
        await page.getByRole('img', { name: t('checkin.display.qr') }).waitFor();
      },
    },
  ];
}
