import { z } from 'zod';

import { endpoint, idParams, idSchema, listOf, pageQuery, requiredText } from '../api';
import { zoneOffsetsSchema } from '../time';

export const getCheckinSecret = endpoint({
  method: 'GET',
  path: '/practices/:id/checkin-secret',
  summary: "The key of the practice's daily check-in code",
  access: 'display',
  params: idParams,
  response: z.object({ checkinSecret: z.string() }),
  subjects: ['practice'],
});

const displayedPracticeSchema = z.object({
  id: z.string(),
  name: z.string(),
  timezone: z.string(),
  offsets: zoneOffsetsSchema,
  checkinSecret: z.string(),
});
export type DisplayedPractice = z.infer<typeof displayedPracticeSchema>;

export const getDisplayedPractice = endpoint({
  method: 'GET',
  path: '/display',
  summary: "All that a reception display's token can read",
  access: 'display',
  response: displayedPracticeSchema,
  subjects: ['practice'],
});

export const stopDisplay = endpoint({
  method: 'DELETE',
  path: '/display',
  summary: "End the reception display's own token",
  access: 'display',
});

const displaySchema = z.object({ id: z.string(), name: z.string(), createdAt: z.string() });
export type ReceptionDisplay = z.infer<typeof displaySchema>;

export const newDisplaySchema = z.object({
  practiceId: idSchema.optional(),
  name: requiredText(60),
});

export const createDisplay = endpoint({
  method: 'POST',
  path: '/displays',
  summary: 'Make a token for a reception display',
  access: 'staff',
  body: newDisplaySchema,
  response: displaySchema.extend({ token: z.string() }),
  creates: true,
  subjects: ['display'],
});

export const listDisplays = endpoint({
  method: 'GET',
  path: '/displays',
  summary: "The practice's reception displays",
  access: 'staff',
  query: pageQuery.extend({ practiceId: idSchema.optional() }),
  response: listOf(displaySchema),
  subjects: ['display'],
});

export const revokeDisplay = endpoint({
  method: 'DELETE',
  path: '/displays/:id',
  summary: "End a reception display's token",
  access: 'staff',
  params: idParams,
  subjects: ['display'],
});
