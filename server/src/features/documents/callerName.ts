import { sql, type SQL } from 'drizzle-orm';

import type { Caller } from '../../platform/caller';
import { users } from '../auth/tables';

export function callerName(caller: Caller): SQL<string> {
  return sql`(select ${users.name} from ${users} where ${users.id} = ${caller.userId})`;
}
