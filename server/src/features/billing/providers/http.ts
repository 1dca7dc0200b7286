import type { z } from 'zod';

import { ProviderFailure } from './provider';

const TIMEOUT_MS = 8000;

export interface Answer {
  status: number;
  body: unknown;
}

export function basicAuthorization(user: string, secret: string): string {
  return `Basic ${Buffer.from(`${user}:${secret}`).toString('base64')}`;
}

export async function askProvider(url: string, request: RequestInit): Promise<Answer> {
  try {
    const signal = AbortSignal.timeout(TIMEOUT_MS);
    const response = await fetch(url, { ...request, signal, redirect: 'error' });
    const text = await response.text();
    const isJson = text && response.headers.get('content-type')?.includes('json');
    return { status: response.status, body: isJson ? JSON.parse(text) : undefined };
  } catch (error) {
    throw new ProviderFailure(`No answer from ${new URL(url).host}: ${(error as Error).name}`);
  }
}

export function successBody<Body>(answer: Answer, schema: z.ZodType<Body>, step: string): Body {
  if (answer.status >= 300) throw new ProviderFailure(`${step} answered ${answer.status}`);
  const { success, data } = schema.safeParse(answer.body);
  if (!success) throw new ProviderFailure(`${step} answered in an unknown form`);
  return data;
}
