import { useAppDispatch } from '../store';
import { revokeSession, selectBusiness, startSession } from '../store/session';
import { useConfirm } from './useConfirm';

interface SessionActions {
  /** Signs in with the token that an authentication route returned. */
  startSession: (token: string) => Promise<void>;
  /** Asks for confirmation, then signs out. */
  confirmSignOut: () => Promise<void>;
  /** Remounts the stack on that business's Home. */
  switchBusiness: (businessId: string) => Promise<void>;
}

export function useSession(): SessionActions {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  return {
    startSession: (token) => dispatch(startSession(token)),
    switchBusiness: (businessId) => dispatch(selectBusiness(businessId)),
    async confirmSignOut() {
      const isConfirmed = await confirm({
        title: 'Sign out?',
        message: 'Your saved balances and lists will be removed from this phone.',
        confirmLabel: 'Sign out',
        isDestructive: true,
      });
      if (isConfirmed) await dispatch(revokeSession());
    },
  };
}
