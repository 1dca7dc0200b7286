import { z } from 'zod';

import { endpoint, idParams, idSchema, listOf, pageQuery } from '../api';

export const staffRoleSchema = z.enum(['staff', 'vet']);

export const teamMemberSchema = z.object({
  /** Their user id. */
  id: z.string(),
  name: z.string(),
  email: z.string(),
  role: staffRoleSchema,
  manager: z.boolean(),
});
export type TeamMember = z.infer<typeof teamMemberSchema>;

const memberParams = idParams.extend({ userId: idSchema });

export const listTeam = endpoint({
  method: 'GET',
  path: '/practices/:id/staff',
  summary: "List the practice's staff by name",
  access: 'manager',
  params: idParams,
  query: pageQuery,
  response: listOf(teamMemberSchema),
  subjects: ['practice', 'invitation'],
});

export const updateTeamMember = endpoint({
  method: 'PATCH',
  path: '/practices/:id/staff/:userId',
  summary: "Change a member's role; one manager must remain",
  access: 'manager',
  params: memberParams,
  body: teamMemberSchema.pick({ role: true, manager: true }).partial(),
  subjects: ['practice'],
});

export const removeTeamMember = endpoint({
  method: 'DELETE',
  path: '/practices/:id/staff/:userId',
  summary: 'Remove a member at once and change the check-in secret; one manager must remain',
  access: 'manager',
  params: memberParams,
  subjects: ['practice'],
});

export const renewCheckinSecret = endpoint({
  method: 'POST',
  path: '/practices/:id/checkin-secret',
  summary: "Change the check-in secret, which ends today's QR code",
  access: 'manager',
  params: idParams,
  subjects: ['practice'],
});
