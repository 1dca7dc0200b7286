import type { DocumentSummary } from '@vetpractice/contract/documents';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Row, RowGroup, StatusPill } from '@/components/common';
import type { Mode } from '@/services/session';

import { DOCUMENT_ICONS, documentStatus } from '../services/appearance';

interface DocumentListProps {
  documents: DocumentSummary[];
  /** An owner's pending document opens for signing; every other opens for reading. */
  mode: Mode;
}

export function DocumentList({ documents, mode }: DocumentListProps): ReactElement | null {
  if (documents.length === 0) return null;
  const open = ({ id, appointmentId, state }: DocumentSummary): void =>
    router.push(
      mode === 'owner' && state === 'pending'
        ? `/sign/${appointmentId}?first=${id}`
        : `/document/${id}`,
    );
  return (
    <RowGroup>
      {documents.map((document) => (
        <Row
          key={document.id}
          icon={DOCUMENT_ICONS[document.type]}
          title={document.title}
          trailing={<StatusPill {...documentStatus(document.state)} />}
          onPress={() => open(document)}
        />
      ))}
    </RowGroup>
  );
}
