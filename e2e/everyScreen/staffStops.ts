import type { Scene } from './scene';
import type { Stop } from './tour';

export async function staffStops({ practice }: Scene): Promise<Stop[]> {
  return [{ name: 'staff-today', as: practice.manager, address: '/staff/today' }];
}
