import type { Page } from '@playwright/test';
import { callIn, undoCall } from '@vetpractice/contract/checkin';
import { getCertificate } from '@vetpractice/contract/vaccinations';

import { dayCode } from '../../server/test/fixtures/checkin';
import { newEmail } from '../../server/test/world';
import { button, expect, field, seen } from '../support';
import type { Scene } from './scene';
import type { Stop } from './tour';

type Steps = NonNullable<Stop['steps']>;

const press =
  (key: string): Steps =>
  (page, t) =>
    page
      .getByRole('button', { name: t(key) })
      .first()
      .click();
const shows =
  (key: string, values = {}): Steps =>
  (page, t) =>
    seen(page, t(key, values)).waitFor();
const inTurn =
  (...all: Steps[]): Steps =>
  async (page, t) => {
    for (const steps of all) await steps(page, t);
  };
const opens = (key: string) =>
  inTurn(press(key), (page) =>
    expect(page.getByRole('dialog').getByRole('heading')).toBeInViewport(),
  );
const pickFirst = (page: Page) => page.getByRole('radio').first().click();

const stopsOf = (as: Stop['as'], rows: [string, string, ...Steps[]][]): Stop[] =>
  rows.map(([name, address, ...steps]) => ({
    name,
    as,
    address,
    steps: steps.length > 0 ? inTurn(...steps) : undefined,
  }));

async function beforeSignIn({ owner, pets, bills }: Scene) {
  const { verifyUrl } = await owner.call(getCertificate, { params: { id: pets.dog.id } });
  const askForCode = inTurn(
    (page, t) => field(page, t('auth.email')).fill(newEmail()),
    press('auth.sendCode'),
    shows('auth.codeTitle'),
  );
  return stopsOf(null, [
    ['welcome', '/welcome'],
    ['welcome-code', '/welcome', askForCode],
    ['invitation', '/invite/ABCD2345'],
    ['invitation-code', '/invite/ABCD2345', askForCode],
    ['sign-in-link', `/sign-in?email=${owner.email}&code=${'a'.repeat(43)}`],
    ['not-found', '/nowhere'],
    ['public-certificate', verifyUrl],
    ['public-payment', await bills.overdue.pay('paypal')],
  ]);
}

async function newcomer({ newOwner }: Scene) {
  return stopsOf(await newOwner('Li Na'), [
    ['empty-home', '/'],
    ['empty-appointments', '/appointments'],
    ['empty-finances', '/finances'],
    ['empty-waiting', '/waiting'],
    ['pet-form-faults', '/pet/new', press('common.save')],
    ['pet-form-calendar', '/pet/new', opens('common.openCalendar')],
    ['invitation-signed-in', '/invite/ABCD2345'],
  ]);
}

async function regular({ practice, owner, pets, visits, records, bills, article }: Scene) {
  const dog = `/pet/${pets.dog.id}`;
  const book = `/book?petId=${pets.dog.id}`;
  const sign = `/sign/${visits.today.id}`;
  const history = ({ documents }) => documents.find(({ type }) => type === 'history_form').id;
  const { digits } = await dayCode(practice);
  const typeCode = (code: string) =>
    inTurn(press('checkin.scan.typeCode'), (page, t) =>
      field(page, t('checkin.scan.codeLabel')).fill(code),
    );
  const wrongDigits = digits === '000000' ? '111111' : '000000';
  return stopsOf(owner, [
    ['home', '/'],
    ['pets', '/pets'],
    ['appointments', '/appointments'],
    ['finances', '/finances'],
    ['knowledge', '/knowledge'],
    ['book-pet', '/book'],
    ['book-reason', book],
    ['book-time', book, pickFirst, shows('booking.time.earliest')],
    ['book-confirm', book, pickFirst, press('booking.time.earliest'), shows('booking.ask.confirm')],
    ['book-move', `/book?moveId=${visits.later.id}`],
    ['appointment-today', `/appointment/${visits.today.id}`],
    ['appointment-cancel', `/appointment/${visits.later.id}`, opens('booking.cancel.action')],
    ['sign-history', `${sign}?first=${history(visits.today)}`, press('documents.submit')],
    ['sign-done', `/sign/${visits.later.id}`],
    ['document', `/document/${history(visits.later)}`],
    ['checkin-camera', '/checkin', shows('checkin.scan.prompt')],
    ['checkin-wrong-code', '/checkin', typeCode(wrongDigits), shows('checkin.errors.invalid_code')],
    ['checkin-refused', '/checkin', typeCode(digits), shows('checkin.refused.title')],
    ['pet-file', dog],
    ['pet-plan', `${dog}?tab=plan`],
    ['pet-certificate', `${dog}?tab=vaccinations`],
    ['pet-edit', `${dog}/edit`],
    ['record-image', `/record/${records.image.id}`],
    ['record-pdf', `/record/${records.pdf.id}`],
    ['bill', `/invoice/${bills.open.id}`],
    [
      'bill-methods',
      `/invoice/${bills.open.id}`,
      (page, t) => button(page, t('billing.owner.pay')).click(),
      shows('billing.methods.klarna'),
    ],
    ['article', `/article/${article.id}`],
    ['settings', '/settings'],
    ['settings-language', '/settings', opens('settings.language')],
    ['settings-profile', '/settings/profile'],
    ['settings-practices', '/settings/practices'],
    ['settings-reminders', '/settings/reminders'],
    ['settings-delete', '/settings/delete'],
  ]);
}

async function inTheQueue({ practice: { manager }, newOwner, waitingVisit }: Scene) {
  const owner = await newOwner('Hans-Joachim Schwarzenberger');
  const { id } = await waitingVisit(owner, {
    petName: 'Prinzessin Schneeflöckchen',
    species: 'cat',
  });
  const call = inTurn(
    () => manager.call(callIn, { params: { id }, body: { room: '2' } }),
    shows('checkin.call.onMyWay'),
  );
  const undo = () => manager.call(undoCall, { params: { id }, body: {} });
  return stopsOf(owner, [
    ['waiting-home', '/'],
    ['waiting', '/waiting'],
    ['called', '/waiting', call],
    [
      'called-too-soon',
      '/waiting',
      shows('checkin.call.onMyWay'),
      undo,
      shows('checkin.call.takenBack'),
    ],
  ]);
}

export async function ownerStops(scene: Scene): Promise<Stop[]> {
  const stops: Stop[] = [];
  for (const group of [beforeSignIn, newcomer, regular, inTheQueue])
    stops.push(...(await group(scene)));
  return stops;
}
