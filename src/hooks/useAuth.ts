import { useStore } from 'zustand';

import { useAuthContext } from '@/components/providers/AuthProvider';
import type { AuthState } from '@/stores/authStore';

export function useAuth<Value>(selector: (state: AuthState) => Value): Value {
  return useStore(useAuthContext().authStore, selector);
}
