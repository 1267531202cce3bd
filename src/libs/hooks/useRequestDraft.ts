import { noop } from '@tanstack/react-query';
import { useCallback, useState } from 'react';

import type { RequestDraft } from '../session/userStores';
import { useSession } from './useSession';

interface RequestDraftState {
  /** The stored draft at mount. Saving does not change it, so a keystroke causes no render. */
  initialDraft: RequestDraft | null;
  /** Null clears the draft. */
  saveDraft(draft: RequestDraft | null): void;
}

export function useRequestDraft(): RequestDraftState {
  const store = useSession().stores.draft;
  const [initialDraft] = useState(() => store.getState().draft);

  const saveDraft = useCallback(
    (draft: RequestDraft | null) => {
      // After a failed write the form still has the text, and the next change tries again.
      store.updateState(() => ({ draft })).catch(noop);
    },
    [store],
  );

  return { initialDraft, saveDraft };
}
