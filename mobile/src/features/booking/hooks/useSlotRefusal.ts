import { SLOT_REFUSALS } from '@vetpractice/contract/booking';
import { useState } from 'react';

import { showToast } from '@/components/modal';
import { errorText, hasCode, type RequestFailure } from '@/services/api';
import { refreshSubjects } from '@/services/queries';

interface SlotRefusalState {
  /** Why the time chosen last could not be had. */
  notice: string | undefined;
  /** For a quiet write's failure. True if another time must be chosen. */
  handle: (error: RequestFailure | null) => boolean;
  clear: () => void;
}

export function useSlotRefusal(): SlotRefusalState {
  const [notice, setNotice] = useState<string>();
  return {
    notice,
    clear: () => setNotice(undefined),
    handle(error) {
      if (hasCode(error, ...SLOT_REFUSALS)) {
        refreshSubjects(['slot']);
        setNotice(errorText(error));
        return true;
      }
      if (hasCode(error, 'unknown_reason')) refreshSubjects(['practice']);
      if (error && !hasCode(error, 'offline')) showToast(errorText(error), 'bad');
      return false;
    },
  };
}
