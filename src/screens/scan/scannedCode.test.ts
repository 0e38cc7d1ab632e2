import { createBusinessCode, parseScannedCode } from './scannedCode';

const PUBLIC_URL = 'https://pay.tillwell.test';

it.each([
  [createBusinessCode('tunde-studio'), { type: 'business', handle: 'tunde-studio' }],
  ['TILLWELL://TRANSFER/TUNDE-STUDIO\n', { type: 'business', handle: 'tunde-studio' }],
  ['tillwell://terminal/TW-7K2M-90QX', { type: 'terminal', serial: 'TW-7K2M-90QX' }],
  [`${PUBLIC_URL}/l/k7Qm_2x-Vd`, { type: 'payUrl', url: `${PUBLIC_URL}/l/k7Qm_2x-Vd` }],
])('recognizes %j', (value, expectedCode) => {
  expect(parseScannedCode(value, PUBLIC_URL)).toEqual(expectedCode);
});

it.each([
  'https://example.com/l/k7Qm2xVd',
  `${PUBLIC_URL}.example.com/l/k7Qm2xVd`,
  `${PUBLIC_URL}@example.com/l/k7Qm2xVd`,
  `${PUBLIC_URL}/l/k7Qm2xVd/../../other`,
  'http://pay.tillwell.test/l/k7Qm2xVd',
  'tillwell://settings',
  'tillwell://transfer/tunde?amountMinor=500',
  'tel:+2348035550141',
])('treats %s as text', (text) => {
  expect(parseScannedCode(text, PUBLIC_URL)).toEqual({ type: 'text', text });
});
