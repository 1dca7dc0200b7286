import {
  createPlanItem,
  getPlanItem,
  PLAN_KINDS,
  planItemInputSchema,
  skipPlanItem,
  updatePlanItem,
  type PlanItem,
} from '@vetpractice/contract/plans';
import { dateSchema, instantFrom } from '@vetpractice/contract/time';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, NoDataView } from '@/components/common';
import { SubmitButton, useSchemaForm } from '@/components/form';
import { FormPage, goBack } from '@/components/layout';
import { confirm } from '@/components/modal';
import { PatientLine } from '@/features/pets/components/PatientLine';
import { requireOnline, usePracticeToday, useRead, useStaffPractice, useWrite } from '@/hooks';

/** Staff plan by the day. An item falls due in its morning. */
const DUE_TIME = '09:00';
const formSchema = planItemInputSchema.omit({ dueAt: true }).extend({ dueOn: dateSchema });

function SkipButton({ item }: { item: PlanItem }): ReactElement {
  const { t } = useTranslation();
  const write = useWrite(skipPlanItem);

  async function skip(): Promise<void> {
    const question = {
      title: t('plans.skip.question', { title: item.title }),
      message: t(item.repeatDays ? 'plans.skip.endsRepeats' : 'plans.skip.consequence'),
      confirmLabel: t('plans.skip.confirm'),
    };
    if (!requireOnline() || !(await confirm(question))) return;
    if ((await write.run({ params: { id: item.id }, body: {} })).ok) goBack();
  }

  return (
    <Button
      compact
      variant="quietDanger"
      label={t('plans.skip.action')}
      busy={write.busy}
      onPress={() => void skip()}
    />
  );
}

function PlanItemForm({ petId, saved }: { petId: string; saved?: PlanItem }): ReactElement {
  const { t } = useTranslation();
  const practice = useStaffPractice();
  const today = usePracticeToday(practice.id);
  const write = useWrite(saved ? updatePlanItem : createPlanItem);
  const blank = { kind: 'home_task', title: '', dueOn: today, repeatDays: null };
  const form = useSchemaForm({
    schema: formSchema,
    defaultValues: (saved ?? blank) as Pick<PlanItem, keyof typeof blank>,
    submit: ({ dueOn, ...fields }) => {
      const dueAt =
        dueOn === saved?.dueOn ? saved.dueAt : instantFrom(dueOn, DUE_TIME, practice.offsets);
      return write.run({ params: { id: saved?.id ?? petId }, body: { ...fields, dueAt } });
    },
    onSaved: () => goBack(),
  });

  const kinds = PLAN_KINDS.map((value) => ({ value, label: t(`plans.kinds.${value}`) }));
  return (
    <FormPage
      title={t(saved ? 'plans.edit' : 'plans.add')}
      footer={<SubmitButton form={form} label={t('common.save')} />}
    >
      <PatientLine petId={petId} />
      <form.AppField name="kind">
        {(field) => (
          <field.ChoiceField
            chips
            label={t('plans.fields.kind')}
            help={t('plans.fields.kindHelp')}
            options={kinds}
          />
        )}
      </form.AppField>
      <form.AppField name="title">
        {(field) => <field.TextField label={t('plans.fields.title')} />}
      </form.AppField>
      <form.AppField name="dueOn">
        {(field) => <field.DateField label={t('plans.fields.dueOn')} />}
      </form.AppField>
      <form.AppField name="repeatDays">
        {(field) => (
          <field.NumberField
            optional
            submits
            label={t('plans.fields.repeatDays')}
            help={t('plans.fields.repeatHelp')}
          />
        )}
      </form.AppField>
      {saved?.state === 'open' && <SkipButton item={saved} />}
    </FormPage>
  );
}

export function NewPlanItemScreen(): ReactElement {
  return <PlanItemForm petId={useLocalSearchParams<{ petId: string }>().petId} />;
}

export function EditPlanItemScreen(): ReactElement {
  const { t } = useTranslation();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRead(getPlanItem, { params: { id } }, { persist: false });
  if (query.data) return <PlanItemForm petId={query.data.petId} saved={query.data} />;
  return (
    <FormPage title={t('plans.edit')}>
      <NoDataView query={query} />
    </FormPage>
  );
}
