import { createOwner, type TestMember } from './accounts.js';
import type { TestServer } from './test-server.js';

export const LEGAL_DETAILS = {
  legalName: 'Okafor Textiles Ltd',
  businessType: 'company',
  registrationNumber: 'RC 1234567',
  streetAddress: '12 Market Road',
  city: 'Lagos',
};

export function updateDetails(member: TestMember, overrides = {}) {
  const { name, handle, timeZone } = member.business;
  return member.api.put('/details', { name, handle, timeZone, ...overrides });
}

export async function getVerification(member: TestMember) {
  return (await member.api.get('/details').expect(200)).body.verification;
}

/** Creates a business whose legal details are in review, and returns its owner. */
export async function createOwnerInReview(server: TestServer) {
  const owner = await createOwner(server);
  await updateDetails(owner, LEGAL_DETAILS).expect(200);
  await owner.api.post('/verification').expect(200);
  return owner;
}
