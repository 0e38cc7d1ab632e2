import { removeUserValues } from '../services/storage';
import { useAppDispatch, useAppSelector } from '../store';
import { discardDrafts, selectUserDrafts } from '../store/draftQueue';
import { endSession, revokeSession, selectBusiness, startSession } from '../store/session';
import { formatCount } from '../utils/text';
import { useConfirm } from './useConfirm';

interface SessionActions {
  /** Signs in with the token that an authentication route returned. */
  startSession: (token: string) => Promise<void>;
  /** Asks for confirmation, then signs out. */
  confirmSignOut: () => Promise<void>;
  /** Removes everything that the device holds for a user whose account has been deleted. */
  clearDeletedAccount: (userId: string) => Promise<void>;
  /** Remounts the stack on that business's Home. */
  switchBusiness: (businessId: string) => Promise<void>;
}

export function useSession(): SessionActions {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const drafts = useAppSelector(selectUserDrafts);
  return {
    startSession: (token) => dispatch(startSession(token)),
    switchBusiness: (businessId) => dispatch(selectBusiness(businessId)),
    async clearDeletedAccount(userId) {
      await Promise.all([dispatch(endSession()), dispatch(discardDrafts(drafts))]);
      await removeUserValues(userId);
    },
    async confirmSignOut() {
      const isConfirmed = await confirm({
        title: 'Sign out?',
        message:
          drafts.length > 0
            ? `${formatCount(drafts.length, 'draft has', 'drafts have')} not synced and will be lost. Check Customers and Invoices before you sign out.`
            : 'Your saved balances and lists will be removed from this phone.',
        confirmLabel: 'Sign out',
        isDestructive: true,
      });
      if (isConfirmed)
        await Promise.all([dispatch(revokeSession()), dispatch(discardDrafts(drafts))]);
    },
  };
}
