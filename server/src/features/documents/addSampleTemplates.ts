import type { Language } from '@vetpractice/contract/api';
import { DOCUMENT_TYPES, type FormField } from '@vetpractice/contract/documents';

import type { Context } from '../../platform/context';
import { germanSamples } from './samples/de';
import { englishSamples } from './samples/en';
import { HISTORY_QUESTIONS, type SampleTexts } from './samples/texts';
import { writeTemplate } from './writeTemplate';

function historyFields(texts: SampleTexts): FormField[] {
  return HISTORY_QUESTIONS.map((question) => ({
    ...question,
    label: texts.questions[question.key],
    ...(question.type === 'choice' && { options: texts.appetites }),
  }));
}

/** The four templates that a new practice starts with. */
export async function addSampleTemplates(
  context: Context,
  practice: { id: string; language: Language },
): Promise<void> {
  const texts = { en: englishSamples, de: germanSamples }[practice.language];
  for (const [position, type] of DOCUMENT_TYPES.entries()) {
    await writeTemplate(context, position, {
      id: crypto.randomUUID(),
      practiceId: practice.id,
      type,
      title: texts[type].title,
      body: texts[type].paragraphs.join('\n\n'),
      fields: type === 'history_form' ? historyFields(texts) : [],
      skippedReasons: [],
      sample: true,
    });
  }
}
