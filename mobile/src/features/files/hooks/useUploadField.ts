import { MAX_UPLOAD_BYTES } from '@vetpractice/contract/files';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBinding } from '@/components/form';
import { RequestFailure, errorCodeText, errorText } from '@/services/api';

import { discardPicked } from '../services/pickers';
import { sendUpload } from '../services/sendUpload';
import type { FilePicker, FileSource, PickedFile } from '../services/types';

/** No file's address, so the form can't be sent without the file that was chosen for it. */
const UNFINISHED = 'unfinished';
/** Sending the same file again would get the same answer. */
const FINAL_STATUSES = [413, 415];

interface Attempt {
  file?: PickedFile;
  /** From 0 to 1, while it is being sent. */
  progress?: number;
  failure?: string;
  mayRetry?: boolean;
}

export interface UploadField extends Attempt {
  url: string | null;
  choose: (source: FileSource) => void;
  retry: () => void;
  remove: () => void;
}

/** For a field that holds a file's address: uploads a file as soon as it is chosen. */
export function useUploadField(picker: FilePicker): UploadField {
  const { t } = useTranslation();
  const { value, onChange, error } = useBinding<string | null | undefined>();
  const [attempt, setAttempt] = useState<Attempt>({});
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);
  const pickedUri = attempt.file?.uri;
  useEffect(() => (pickedUri ? () => discardPicked(pickedUri) : undefined), [pickedUri]);

  async function send(file: PickedFile): Promise<void> {
    running.current?.abort();
    const { signal } = (running.current = new AbortController());
    const show = (state: Attempt): unknown => signal.aborted || setAttempt({ file, ...state });
    onChange(UNFINISHED);
    if ((file.size ?? 0) > MAX_UPLOAD_BYTES) {
      show({ failure: errorCodeText('file_too_large') });
      return;
    }
    show({ progress: 0 });
    let settled = false;
    try {
      const onProgress = (progress: number): unknown => settled || show({ progress });
      const { url } = await sendUpload(file, { signal, onProgress });
      if (!signal.aborted) onChange(url);
      show({});
    } catch (failure) {
      const final = failure instanceof RequestFailure && FINAL_STATUSES.includes(failure.status);
      show({ failure: errorText(failure), mayRetry: !final });
    } finally {
      settled = true;
    }
  }

  const unfinished = value === UNFINISHED;
  const formError = error && unfinished ? t('records.upload.unfinished') : error;
  return {
    ...attempt,
    url: unfinished ? null : (value ?? null),
    failure: attempt.failure ?? formError,
    choose: (source) =>
      void picker.pick(source).then(
        (file) => file && send(file),
        (failure: unknown) => setAttempt((last) => ({ ...last, failure: errorText(failure) })),
      ),
    retry: () => void (attempt.file && send(attempt.file)),
    remove() {
      running.current?.abort();
      setAttempt({});
      onChange(null);
    },
  };
}
