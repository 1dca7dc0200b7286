import { emailSchema, languageSchema, phoneSchema, requiredText } from '@vetpractice/contract/api';
import { personNameSchema } from '@vetpractice/contract/auth';
import { Command } from 'commander';
import { z } from 'zod';

import { createPractice } from '../features/practice/createPractice';
import { knownZone } from '../platform/zones';
import { readOptions } from './readOptions';
import { withDatabase } from './withDatabase';

const optionsSchema = z.object({
  name: requiredText(100),
  email: emailSchema,
  timezone: z
    .string()
    .transform(knownZone)
    .pipe(z.string('Name a time zone such as Europe/Berlin')),
  phone: phoneSchema.optional(),
  address: requiredText(300).optional(),
  language: z.string().toLowerCase().pipe(languageSchema),
  manager: personNameSchema.optional(),
});

export const initCommand = new Command('init')
  .description('create a practice and its first manager; run it again for another practice')
  .requiredOption('--name <name>', "the practice's name")
  .requiredOption('--email <address>', "the first manager's e-mail address")
  .requiredOption('--timezone <zone>', 'such as Europe/Berlin')
  .option('--phone <number>', "the practice's phone number")
  .option('--address <address>', "the practice's postal address")
  .option('--language <en|de>', 'of the sample documents, reasons and invitations', 'en')
  .option('--manager <name>', "the first manager's name")
  .action(async (options: unknown) => {
    const data = readOptions(optionsSchema, options);
    const { email, manager, ...details } = data;
    const { practiceId } = await withDatabase((context) =>
      createPractice(context, { ...details, managerEmail: email, managerName: manager }),
    );
    console.log(`Created ${data.name} (${practiceId}).`);
    console.log(`Run "vetpractice serve", then sign in as ${email}.`);
  });
