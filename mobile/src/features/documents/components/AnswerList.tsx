import type { Answers, FormField } from '@vetpractice/contract/documents';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Text } from '@/components/common';
import { Column } from '@/components/layout';
import { useFormat } from '@/hooks';

export function AnswerList({
  fields,
  answers,
}: {
  fields: FormField[];
  answers: Answers;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const inWords = ({ key, type }: FormField): string => {
    const answer = answers[key];
    if (answer === undefined) return t('documents.noAnswer');
    if (typeof answer === 'boolean') return t(answer ? 'common.yes' : 'common.no');
    if (typeof answer === 'number') return format.decimal(answer);
    return type === 'date' ? format.date(answer) : answer;
  };
  return (
    <Card variant="filled" title={t('documents.answers')}>
      {fields.map((field) => (
        <Column key={field.key} gap="none">
          <Text variant="secondary">{field.label}</Text>
          <Text selectable color={field.key in answers ? 'ink' : 'grey'}>
            {inWords(field)}
          </Text>
        </Column>
      ))}
    </Card>
  );
}
