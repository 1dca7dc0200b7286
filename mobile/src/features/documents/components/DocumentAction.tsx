import { acceptDocument, type DocumentDetail } from '@vetpractice/contract/documents';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common';
import { goBack } from '@/components/layout';
import { confirm, showToast } from '@/components/modal';
import { useMode, useWrite } from '@/hooks';

/** What a document waits for from this user, if anything. */
export function DocumentAction({ document }: { document: DocumentDetail }): ReactElement | null {
  const { t } = useTranslation();
  const mode = useMode();
  const write = useWrite(acceptDocument);
  const { id, appointmentId, state } = document;
  const unsigned = state === 'pending';

  const accept = async (): Promise<void> => {
    const question = {
      title: t('documents.paperQuestion'),
      message: t('documents.paperExplanation'),
      confirmLabel: t('documents.accept'),
    };
    if (unsigned && !(await confirm(question))) return;
    if (!(await write.run({ params: { id }, body: {} })).ok) return;
    showToast(t('documents.accepted'), 'good');
    goBack();
  };

  if (mode === 'owner') {
    const sign = (): void => router.replace(`/sign/${appointmentId}?first=${id}`);
    return unsigned ? <Button label={t('documents.signNow')} onPress={sign} /> : null;
  }
  return state === 'accepted' ? null : (
    <Button
      variant={unsigned ? 'secondary' : 'primary'}
      label={t(unsigned ? 'documents.acceptOnPaper' : 'documents.accept')}
      busy={write.busy}
      onPress={() => void accept()}
    />
  );
}
