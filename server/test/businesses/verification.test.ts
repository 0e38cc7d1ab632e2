import { describe, expect, it } from 'vitest';
import { VerificationService } from '../../src/businesses/verification.service.js';
import { createOwner } from '../support/accounts.js';
import {
  createOwnerInReview,
  getVerification,
  LEGAL_DETAILS,
  updateDetails,
} from '../support/businesses.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();
const verification = server.app.get(VerificationService);

async function createVerifiedOwner() {
  const owner = await createOwnerInReview(server);
  await verification.verifyBusiness(owner.business.id);
  return owner;
}

describe('submitting', () => {
  it('lists the missing details', async () => {
    const owner = await createOwner(server);
    await updateDetails(owner, { ...LEGAL_DETAILS, registrationNumber: ' ', city: '' }).expect(200);

    expect(await getVerification(owner)).toMatchObject({
      state: 'not_submitted',
      missingFields: ['registrationNumber', 'city'],
    });
  });

  it('refuses incomplete details', async () => {
    await (await createOwner(server)).api.post('/verification').expect(409);
  });

  it('needs no registration number from a sole trader', async () => {
    const owner = await createOwner(server);
    await updateDetails(owner, {
      ...LEGAL_DETAILS,
      businessType: 'sole_trader',
      registrationNumber: '',
    });

    const { body } = await owner.api.post('/verification').expect(200);

    expect(body.verification.state).toBe('in_review');
  });

  it('clears the reason of an earlier rejection', async () => {
    const owner = await createOwnerInReview(server);
    await verification.rejectBusiness(owner.business.id, 'The number is not on the register.');

    const { body } = await owner.api.post('/verification').expect(200);

    expect(body.verification).toMatchObject({ state: 'in_review', rejectionReason: null });
  });
});

describe('changing details', () => {
  it.each([
    ['legalName', 'Another Company Ltd'],
    ['businessType', 'partnership'],
    ['registrationNumber', 'RC 7654321'],
    ['streetAddress', '1 Marina'],
    ['city', ''],
  ])('ends the verification if %s changes', async (field, value) => {
    const owner = await createVerifiedOwner();

    await updateDetails(owner, { ...LEGAL_DETAILS, [field]: value }).expect(200);

    expect((await owner.rootApi.get('/v1/me')).body.businesses[0].kycStatus).toBe('pending');
  });

  it('keeps the verification if only the time zone changes', async () => {
    const owner = await createVerifiedOwner();

    await updateDetails(owner, { ...LEGAL_DETAILS, timeZone: 'Africa/Accra' }).expect(200);

    expect((await getVerification(owner)).state).toBe('verified');
  });

  it('withdraws a submission, so that an operator cannot approve unsubmitted details', async () => {
    const owner = await createOwnerInReview(server);

    await updateDetails(owner, { ...LEGAL_DETAILS, legalName: 'Another Company Ltd' }).expect(200);

    await expect(verification.verifyBusiness(owner.business.id)).rejects.toMatchObject({
      code: 'verification_not_submitted',
    });
  });

  it('keeps the reason of a rejection until resubmission', async () => {
    const owner = await createOwnerInReview(server);
    await verification.rejectBusiness(owner.business.id, 'The address is incomplete.');

    await updateDetails(owner, { ...LEGAL_DETAILS, streetAddress: '12B Market Road' }).expect(200);

    expect(await getVerification(owner)).toMatchObject({
      state: 'rejected',
      rejectionReason: 'The address is incomplete.',
    });
  });
});

it('emails the owner when the business is verified', async () => {
  const owner = await createVerifiedOwner();

  expect(await server.readMail(owner.email)).toMatchObject([
    { subject: 'Your business is verified' },
  ]);
});
