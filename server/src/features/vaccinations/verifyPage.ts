import { languageSchema, type Language } from '@vetpractice/contract/api';
import { certificatePage, unknownCertificatePage } from '@vetpractice/contract/certificate';
import type { FastifyInstance } from 'fastify';

import type { Context } from '../../platform/context';
import { VERIFY_PATH } from './certificateLinks';
import { certificateOfToken } from './readCertificates';

const DATE_FORMATS: Record<Language, Intl.DateTimeFormat> = {
  en: new Intl.DateTimeFormat('en-GB', { dateStyle: 'medium', timeZone: 'UTC' }),
  de: new Intl.DateTimeFormat('de', { dateStyle: 'medium', timeZone: 'UTC' }),
};

/** The reader is a stranger, perhaps abroad, so their browser chooses the language. */
function languageOf(acceptLanguage = ''): Language {
  const spoken = acceptLanguage
    .split(',')
    .map((tag) => languageSchema.safeParse(tag.trim().slice(0, 2).toLowerCase()).data);
  return spoken.find(Boolean) ?? 'en';
}

export function serveVerifyPage(app: FastifyInstance, context: Context): void {
  app.get<{ Params: { '*': string } }>(
    `${VERIFY_PATH}/*`,
    { schema: { hide: true } },
    async (request, reply) => {
      const language = languageOf(request.headers['accept-language']);
      // An address may have been typed from paper.
      const token = /^([0-9a-f]+)\/?$/.exec(request.params['*'].toLowerCase())?.[1];
      const certificate = token && (await certificateOfToken(context, token));
      const date = (day: string): string => DATE_FORMATS[language].format(new Date(day));
      const page = certificate
        ? certificatePage(certificate, { language, date })
        : unknownCertificatePage(language);
      return reply
        .code(certificate ? 200 : 404)
        .type('text/html; charset=utf-8')
        .headers({ 'cache-control': 'no-store', 'x-robots-tag': 'noindex, nofollow, noarchive' })
        .send(page.markup);
    },
  );
}
