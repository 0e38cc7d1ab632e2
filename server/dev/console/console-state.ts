import { eq, inArray } from 'drizzle-orm';
import { BusinessDirectoryService } from '../../src/businesses/business-directory.service.js';
import { businesses } from '../../src/businesses/businesses.tables.js';
import { getVerificationState } from '../../src/businesses/verification-state.js';
import { formatAmount } from '../../src/common/currencies.js';
import { Database } from '../../src/database/database.js';
import { terminalRequests, terminals } from '../../src/terminals/terminals.tables.js';
import type { DevServer } from '../dev-server.js';
import type { RailRecord } from '../fake-rail/records.js';
import { PARTNER_LOGIN, TEAM_LOGINS, TEST_PASSWORD, TEST_PIN } from '../seed/test-logins.js';

const ROW_COUNT = 12;

function describeRecord({ reference, kind, request, result }: RailRecord): object {
  return {
    reference,
    kind,
    status: result.status,
    amount: formatAmount(request.amountMinor, request.currency),
  };
}

/** Loads everything that `console.eta` shows. */
export async function loadConsoleState({ app, clock, inbox, rail }: DevServer): Promise<object> {
  const { db } = app.get(Database);
  const newestBusinesses = await app
    .get(BusinessDirectoryService)
    .listBusinesses({ limit: ROW_COUNT });
  const isPending = (record: RailRecord): boolean => record.result.status === 'pending';
  const charges = [
    ...(await rail.records.listRecords('charge')),
    ...(await rail.records.listRecords('card_read')),
  ];
  const operations = [
    ...(await rail.records.listRecords('airtime')).filter(isPending),
    ...(await rail.records.listRecords('payout', ROW_COUNT)),
  ];
  return {
    now: clock.now().toUTCString(),
    logins: [...Object.values(TEAM_LOGINS), PARTNER_LOGIN],
    password: TEST_PASSWORD,
    pin: TEST_PIN,
    messages: inbox.listMessages().slice(0, 25),
    businesses: newestBusinesses.map((business) => ({
      ...business,
      state: getVerificationState(business),
    })),
    charges: charges.filter(isPending).map(describeRecord),
    operations: operations.map(describeRecord),
    terminalRequests: await db
      .select({
        id: terminalRequests.id,
        status: terminalRequests.status,
        quantity: terminalRequests.quantity,
        businessName: businesses.name,
      })
      .from(terminalRequests)
      .innerJoin(businesses, eq(businesses.id, terminalRequests.businessId))
      .where(inArray(terminalRequests.status, ['requested', 'approved'])),
    terminals: await db
      .select({
        serial: terminals.serial,
        status: terminals.status,
        businessName: businesses.name,
        currency: businesses.baseCurrency,
      })
      .from(terminals)
      .innerJoin(businesses, eq(businesses.id, terminals.businessId))
      .where(inArray(terminals.status, ['shipped', 'active'])),
  };
}
