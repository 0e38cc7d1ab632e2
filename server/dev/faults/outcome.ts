/** What the client believes about one operation when it has finished with it. */
export interface Outcome {
  status: 'accepted' | 'refused' | 'voided';
  /** The distinct record ids that the server answered with: one if accepted, otherwise none. */
  recordIds: string[];
  /** True if an answer was lost, so that the client had to ask again. */
  wasUnknown: boolean;
  /** The problem code of a refusal. */
  code?: string;
}

export function createRefusal(code: string): Outcome {
  return { status: 'refused', recordIds: [], wasUnknown: false, code };
}
