import type { GetMeResponse, GetReferenceResponse } from './generated';

export type CurrentUser = GetMeResponse['user'];
export type MemberBusiness = GetMeResponse['businesses'][number];
export type Permission = MemberBusiness['permissions'][number];
export type ReferenceCurrency = GetReferenceResponse['currencies'][number];

/** The part of a generated operation's result that hooks read. */
export type ApiCall<Data> = Promise<{ data: Data }>;

export interface CursorPage<Item> {
  items: Item[];
  nextCursor: string | null;
}

export interface SubjectReference {
  type: string;
  id: string;
}
