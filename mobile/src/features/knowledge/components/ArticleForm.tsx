import {
  type Article,
  type ArticleInput,
  articleInputSchema,
  createArticle,
  deleteArticle,
  listArticleCategories,
  replaceArticle,
} from '@vetpractice/contract/knowledge';
import { SPECIES } from '@vetpractice/contract/pets';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/common';
import { SubmitButton, useSchemaForm } from '@/components/form';
import { FormDeleteButton } from '@/components/form/FormDeleteButton';
import { Column, FormPage, goBack } from '@/components/layout';
import { showToast } from '@/components/modal';
import { useRead, useStaffPractice, useWrite } from '@/hooks';

const leave = (): void => goBack('/staff/articles');

function toValues(article?: Article): ArticleInput {
  const { title = '', category = '', body = '', species = [], publishedAt } = article ?? {};
  return { title, category, body, species, published: Boolean(publishedAt) };
}

/** Without an article it makes a new one. */
export function ArticleForm({ article }: { article?: Article }): ReactElement {
  const { t } = useTranslation();
  const practiceId = useStaffPractice().id;
  const known = useRead(listArticleCategories, { query: { practiceId, drafts: 'included' } });
  const create = useWrite(createArticle);
  const replace = useWrite(replaceArticle);
  const remove = useWrite(deleteArticle);
  const form = useSchemaForm({
    schema: articleInputSchema,
    defaultValues: toValues(article),
    submit: (body) =>
      article
        ? replace.run({ params: { id: article.id }, body })
        : create.run({ body: { ...body, practiceId } }),
    onSaved: (saved: Article) => {
      showToast(t(saved.publishedAt ? 'knowledge.savedPublished' : 'knowledge.savedDraft'), 'good');
      leave();
    },
  });

  return (
    <FormPage
      title={t(article ? 'knowledge.edit' : 'knowledge.new')}
      footer={<SubmitButton form={form} label={t('common.save')} />}
    >
      <form.AppField name="title">
        {(field) => <field.TextField label={t('knowledge.title')} />}
      </form.AppField>
      <form.AppField name="category">
        {(field) => (
          <Column gap="xxs">
            <field.TextField
              label={t('knowledge.category')}
              placeholder={t('knowledge.categoryExample')}
            />
            {known.data && known.data.items.length > 0 && (
              <ChipGroup
                scrolls
                label={t('knowledge.categories')}
                options={known.data.items.map((value) => ({ value, label: value }))}
                value={field.state.value}
                onChange={field.handleChange}
              />
            )}
          </Column>
        )}
      </form.AppField>
      <form.AppField name="body">
        {(field) => (
          <field.TextField
            multiline
            lines={10}
            label={t('knowledge.text')}
            help={t('knowledge.textHelp')}
          />
        )}
      </form.AppField>
      <form.AppField name="species">
        {(field) => (
          <field.MultiChoiceField
            optional
            label={t('knowledge.species')}
            options={SPECIES.map((value) => ({ value, label: t(`pets.species.${value}`) }))}
          />
        )}
      </form.AppField>
      <form.AppField name="published">
        {(field) => (
          <field.SwitchField label={t('knowledge.publish')} help={t('knowledge.publishHelp')} />
        )}
      </form.AppField>
      {article && (
        <FormDeleteButton
          form={form}
          label={t('knowledge.delete')}
          question={t('knowledge.deleteQuestion', { title: article.title })}
          busy={remove.busy}
          remove={() => remove.run({ params: { id: article.id } })}
          onDeleted={leave}
        />
      )}
    </FormPage>
  );
}
