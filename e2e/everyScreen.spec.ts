import { ownerStops } from './everyScreen/ownerStops';
import { ROUTE_FILES } from './everyScreen/routes';
import { furnish } from './everyScreen/scene';
import { staffStops } from './everyScreen/staffStops';
import { tour } from './everyScreen/tour';
import { variantOf } from './everyScreen/variants';
import { chromiumOptions, expect, test } from './support';

// SCREENS=402-en,pc-de saves a picture of each stop in .cache/screens. ONLY=book picks stops by name.
const SCREENS = process.env.SCREENS;
const ONLY = process.env.ONLY;
const HARDEST = '320-de-200';

const isForStaff = (file: string) => /^(\(staff\)|display)/.test(file);
const AUDIENCES = [
  { who: 'owners', stopsIn: ownerStops, routes: ROUTE_FILES.filter((file) => !isForStaff(file)) },
  { who: 'staff', stopsIn: staffStops, routes: ROUTE_FILES.filter(isForStaff) },
];

test.use({
  launchOptions: chromiumOptions(
    '--use-fake-device-for-media-stream',
    '--use-fake-ui-for-media-stream',
  ),
});

for (const variant of (SCREENS ?? HARDEST).split(',').map(variantOf)) {
  for (const { who, stopsIn, routes } of AUDIENCES) {
    test(`every screen for ${who} is accessible and fits at ${variant.name}`, async ({
      world,
      openPage,
    }) => {
      test.setTimeout(900_000);
      const stops = await stopsIn(await furnish(world, variant.language));
      const chosen = stops.filter(({ name }) => new RegExp(ONLY ?? '').test(name));
      const { faults, shown } = await tour(chosen, openPage, variant, Boolean(SCREENS));
      expect(faults.length, faults.join('\n')).toBe(0);
      const missed = ONLY ? [] : routes.filter((file) => !shown.has(file));
      expect(missed, 'routes without a stop').toEqual([]);
    });
  }
}
