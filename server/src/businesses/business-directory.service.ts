import { Injectable } from '@nestjs/common';
import { and, desc, eq, isNotNull, isNull, lt, type SQL } from 'drizzle-orm';
import { validate as isUuid } from 'uuid';
import { Problem } from '../common/problem.js';
import { Database } from '../database/database.js';
import { businesses, type BusinessRow } from './businesses.tables.js';
import type { VerificationState } from './verification-state.js';

const isPending = eq(businesses.kycStatus, 'pending');

const STATE_CONDITIONS: Record<VerificationState, SQL | undefined> = {
  not_submitted: and(isPending, isNull(businesses.kycSubmittedAt)),
  in_review: and(isPending, isNotNull(businesses.kycSubmittedAt)),
  verified: eq(businesses.kycStatus, 'verified'),
  rejected: eq(businesses.kycStatus, 'rejected'),
};

interface BusinessFilter {
  state?: VerificationState;
  /** The id of the previous page's last business. */
  beforeId?: string;
  limit: number;
}

/** Reads across all businesses, for operators. No route exposes it. */
@Injectable()
export class BusinessDirectoryService {
  constructor(private readonly database: Database) {}

  /** Newest first: ids are time-ordered UUIDs. */
  listBusinesses({ state, beforeId, limit }: BusinessFilter): Promise<BusinessRow[]> {
    return this.database.db
      .select()
      .from(businesses)
      .where(
        and(
          isNull(businesses.deletedAt),
          state && STATE_CONDITIONS[state],
          beforeId ? lt(businesses.id, beforeId) : undefined,
        ),
      )
      .orderBy(desc(businesses.id))
      .limit(limit);
  }

  async requireBusiness(handleOrId: string): Promise<BusinessRow> {
    const isMatch = isUuid(handleOrId)
      ? eq(businesses.id, handleOrId)
      : eq(businesses.handle, handleOrId.replace(/^@/, '').toLowerCase());
    const [business] = await this.database.db
      .select()
      .from(businesses)
      .where(and(isMatch, isNull(businesses.deletedAt)));
    if (!business) {
      throw Problem.notFound('business');
    }
    return business;
  }
}
