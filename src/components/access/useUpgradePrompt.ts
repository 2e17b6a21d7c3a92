import type { Action } from '@/domain/plan';
import { useAccess } from '@/hooks/useAccess';
import { AccessDeniedError } from '@/hooks/useLocalMutation';

import { useShowDenial } from './UpgradePromptProvider';

interface UpgradePrompt {
  /** Returns a press handler that calls `onAllowed`, or opens the prompt when `action` is denied. */
  guardAction: (action: Action, onAllowed: () => void) => () => void;
  /** Opens the prompt and returns true when `error` is an `AccessDeniedError`. */
  promptForError: (error: unknown) => boolean;
}

/** The prompt is a sheet, so it appears only after any open sheet has closed. */
export function useUpgradePrompt(): UpgradePrompt {
  const access = useAccess();
  const showDenial = useShowDenial();
  return {
    guardAction: (action, onAllowed) => () => {
      const reason = access.getDenialReason(action);
      if (reason) showDenial({ action, reason });
      else onAllowed();
    },
    promptForError: (error) => {
      if (!(error instanceof AccessDeniedError)) return false;
      showDenial({ action: error.action, reason: error.reason });
      return true;
    },
  };
}
