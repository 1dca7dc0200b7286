import { fireEvent } from '@testing-library/react-native';
import { listPets } from '@vetpractice/contract/pets';

import { fill, openApp, press, screen, world } from '../../../test/app';

async function pickBirthDate(date: string) {
  if (!screen.queryByTestId('date-picker')) await press('Birth date');
  const picker = await screen.findByTestId('date-picker');
  fireEvent(picker, 'change', { type: 'set' }, new Date(`${date}T12:00:00Z`));
}

test('Acceptance check 3: a birth date tomorrow is rejected, and the corrected pet is listed', async () => {
  const owner = await (await world.practice()).owner();
  await openApp(owner, '/pets');
  await press('Add pet');
  await fill('Name', 'Bruno');
  await press('Dog', 'radio');
  await pickBirthDate('2027-01-12');
  await press('Save');
  await screen.findByText('The birth date cannot be in the future');

  await pickBirthDate('2022-04-03');
  await press('Save');
  await screen.findByText('Dog · 4 years');
  const { items } = await owner.call(listPets, { query: {} });
  expect(items).toMatchObject([{ name: 'Bruno', birthDate: '2022-04-03' }]);
});
