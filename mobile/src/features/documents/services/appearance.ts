import type { DocumentState, DocumentType } from '@vetpractice/contract/documents';

import type { IconName, Status } from '@/components/common';
import { i18n } from '@/locales';

export const DOCUMENT_ICONS: Record<DocumentType, IconName> = {
  contract: 'document-text-outline',
  anaesthesia: 'pulse-outline',
  privacy: 'shield-checkmark-outline',
  history_form: 'clipboard-outline',
};

const LOOKS: Record<DocumentState, Omit<Status, 'label'>> = {
  pending: { tone: 'attention' },
  submitted: { tone: 'info', icon: 'paper-plane' },
  accepted: { tone: 'good' },
};

export function documentStatus(state: DocumentState): Status {
  return { ...LOOKS[state], label: i18n.t(`documents.states.${state}`) };
}
