import type { Report } from '../../src/services/api/generated';
import { addDays } from '../../src/utils/dates';

const DAILY_NAIRA_THOUSANDS = [
  98, 142, 126, 201, 243, 84, 41, 148, 166, 156, 218, 281, 100, 47, 66, 112, 93, 176, 234, 119, 36,
  161, 194, 184, 249, 322, 136, 75, 211, 268,
];

/** Fills `report` with a busy month, which the shared server clock cannot produce within a test. */
export function fillReport(report: Report): Report {
  const buckets = DAILY_NAIRA_THOUSANDS.map((thousands, index) => {
    const date = addDays(report.range.from, index);
    const previousThousands = DAILY_NAIRA_THOUSANDS[(index + 14) % DAILY_NAIRA_THOUSANDS.length]!;
    return {
      from: date,
      to: date,
      amountMinor: thousands * 100_000,
      previousAmountMinor: previousThousands * 85_000,
    };
  });
  const amountMinor = buckets.reduce((sum, bucket) => sum + bucket.amountMinor, 0);
  const getShare = (percent: number): Report['collected'] => ({
    amountMinor: (amountMinor * percent) / 100,
    count: percent,
  });
  return {
    ...report,
    buckets,
    currencies: ['NGN', 'EUR'],
    collected: getShare(100),
    previousCollectedMinor: getShare(85).amountMinor,
    refunded: getShare(1),
    feesMinor: getShare(1.5).amountMinor,
    settledToBankMinor: getShare(90).amountMinor,
    bySource: [
      { id: 'invoice', ...getShare(52) },
      { id: 'pos', ...getShare(26) },
      { id: 'link', ...getShare(14) },
      { id: 'tap', ...getShare(8) },
    ],
    byCustomer: [
      {
        id: 'customer-1',
        name: 'Adébáyọ̀ Ọláyínká Ṣóbọ̀wálé Interiors and Furnishings Limited',
        ...getShare(31),
      },
      { id: 'customer-2', name: 'Bello Interiors', ...getShare(21) },
      { id: null, name: null, ...getShare(48) },
    ],
    receivables: report.receivables?.map((entry, index) => ({
      ...entry,
      ...getShare([9, 4, 2, 0, 1][index]!),
    })),
  };
}
