import type { Home } from '@vetpractice/contract/home';

import type { CallerContext } from '../../platform/context';
import { unpaidInvoices } from '../billing/listInvoices';
import { ownUpcomingAppointments } from '../booking/listAppointments';
import { ownPets } from '../pets/listPets';
import { ownUpcomingTasks } from '../plans/readPlan';
import { ownCertificates } from '../vaccinations/readCertificates';

export async function readHome(context: CallerContext): Promise<Home> {
  const [pets, appointments, certificates, tasks, invoices] = await Promise.all([
    ownPets(context),
    ownUpcomingAppointments(context),
    ownCertificates(context),
    ownUpcomingTasks(context),
    unpaidInvoices(context),
  ]);
  return { pets, appointments, certificates, tasks, invoices };
}
