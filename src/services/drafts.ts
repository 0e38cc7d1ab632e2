import AsyncStorage from '@react-native-async-storage/async-storage';
import { saveCustomer, saveInvoice, type SaveCustomerData, type SaveInvoiceData } from './api';
import type { ApiFieldError } from './api/ApiError';

interface DraftIdentity {
  /** The record's id on the server. The app generates it for a new record. */
  id: string;
  /** False for an edit of a record that the server is known to have. */
  isNew: boolean;
}

export type CustomerDraft = DraftIdentity & { kind: 'customer'; body: SaveCustomerData['body'] };
export type InvoiceDraft = DraftIdentity & {
  kind: 'invoice';
  body: SaveInvoiceData['body'];
  customerName: string;
};
export type Draft = CustomerDraft | InvoiceDraft;

export interface DraftScope {
  userId: string;
  businessId: string;
}

interface DraftRejection {
  message: string;
  fieldErrors: ApiFieldError[];
}

export type Queued<Content extends Draft = Draft> = Content &
  DraftScope & {
    /** Epoch milliseconds. */
    queuedAt: number;
    /** The server's refusal. The draft is not sent again until the user saves it again. */
    rejection: DraftRejection | null;
  };

/** When `Queued` changes shape, increase it and convert the drafts of the previous version. */
const STORAGE_VERSION = 1;

function getKeyPrefix(userId: string): string {
  return `draft-queue:v${STORAGE_VERSION}:${userId}:`;
}

/** Each draft has its own key, because Android cannot read back a stored value above 2 MB. */
function getKey({ userId, businessId, id }: Queued): string {
  return `${getKeyPrefix(userId)}${businessId}:${id}`;
}

export async function readStoredDrafts(userId: string): Promise<Queued[]> {
  const keys = await AsyncStorage.getAllKeys();
  const jsonByKey = await AsyncStorage.getMany(
    keys.filter((key) => key.startsWith(getKeyPrefix(userId))),
  );
  return Object.values(jsonByKey).flatMap((json) => (json ? [JSON.parse(json) as Queued] : []));
}

export function writeStoredDraft(draft: Queued): Promise<void> {
  return AsyncStorage.setItem(getKey(draft), JSON.stringify(draft));
}

export function removeStoredDraft(draft: Queued): Promise<void> {
  return AsyncStorage.removeItem(getKey(draft));
}

/** Both routes create or replace, so repeating a request is harmless and the last content wins. */
export async function uploadDraft(draft: Draft, businessId: string): Promise<void> {
  await (draft.kind === 'customer'
    ? saveCustomer({ path: { businessId, customerId: draft.id }, body: draft.body })
    : saveInvoice({ path: { businessId, invoiceId: draft.id }, body: draft.body }));
}
