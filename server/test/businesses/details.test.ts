import { describe, expect, it } from 'vitest';
import { addMember, createOwner, PIN, type TestMember } from '../support/accounts.js';
import { LEGAL_DETAILS, updateDetails } from '../support/businesses.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

describe('adding a business', () => {
  it('makes the caller its owner', async () => {
    const viewer = await addMember(server, await createOwner(server), 'viewer');
    const input = {
      businessName: 'Accra Kiosk',
      country: 'GH',
      currency: 'GHS',
      timeZone: 'Africa/Accra',
    };

    const { body } = await viewer.rootApi.post('/v1/businesses', input).expect(200);

    expect((await viewer.rootApi.get('/v1/me')).body.businesses).toMatchObject([
      { roleName: 'Viewer' },
      { id: body.businessId, handle: 'accra-kiosk', baseCurrency: 'GHS', roleName: 'Owner' },
    ]);
  });

  it('refuses a repeated request', async () => {
    const { rootApi } = await createOwner(server);
    const input = {
      businessName: 'Kano Dye Works',
      country: 'NG',
      currency: 'NGN',
      timeZone: 'Africa/Lagos',
    };
    await rootApi.post('/v1/businesses', input).expect(200);

    await rootApi.post('/v1/businesses', input).expect(422);
  });
});

describe('the handle', () => {
  it('is stored without a leading @, spaces or capitals', async () => {
    const { body } = await updateDetails(await createOwner(server), {
      handle: ' @Adire-House ',
    }).expect(200);

    expect(body.handle).toBe('adire-house');
  });

  it.each(['ab', 'two words', '-hyphen', 'ọla-shop'])('refuses %j at its field', async (handle) => {
    const { body } = await updateDetails(await createOwner(server), { handle }).expect(422);

    expect(body.errors).toMatchObject([{ field: 'handle' }]);
  });

  it('goes to one of two concurrent requests', async () => {
    const owners = await Promise.all([createOwner(server), createOwner(server)]);

    const responses = await Promise.all(
      owners.map((owner) => updateDetails(owner, { handle: 'contested' })),
    );

    expect(responses.map(({ status }) => status).sort((a, b) => a - b)).toEqual([200, 422]);
  });

  it('cannot be taken by another business after a change', async () => {
    const owner = await createOwner(server);
    await updateDetails(owner, { handle: 'second-handle' }).expect(200);

    const { body } = await updateDetails(await createOwner(server), {
      handle: owner.business.handle,
    }).expect(422);

    expect(body.code).toBe('handle_taken');
  });

  it('is not given to a new namesake after a change', async () => {
    const owner = await createOwner(server, { businessName: 'Lagoon Hotel' });
    await updateDetails(owner, { handle: 'lagoon-suites' }).expect(200);

    const namesake = await createOwner(server, { businessName: 'Lagoon Hotel' });

    expect(namesake.business.handle).toMatch(/^lagoon-hotel-\w{5}$/);
  });

  it('can be changed back', async () => {
    const owner = await createOwner(server);
    await updateDetails(owner, { handle: 'temporary-handle' }).expect(200);

    await updateDetails(owner, { handle: owner.business.handle }).expect(200);
  });
});

describe('the time zone', () => {
  it('refuses an unknown name at its field', async () => {
    const { body } = await updateDetails(await createOwner(server), {
      timeZone: 'Africa/Atlantis',
    }).expect(422);

    expect(body.errors).toMatchObject([{ field: 'timeZone' }]);
  });
});

describe('the profile checklist', () => {
  async function getSteps(member: TestMember) {
    const { body } = await member.api.get('/profile-checklist').expect(200);
    return Object.fromEntries(body.steps.map(({ key, isDone }) => [key, isDone]));
  }

  it('gives an owner four steps', async () => {
    expect(await getSteps(await createOwner(server))).toEqual({
      name: false,
      business_details: false,
      pin: true,
      settlement_account: false,
    });
  });

  it('marks each completed step', async () => {
    const owner = await createOwner(server);
    const { body: banks } = await owner.api.get('/banks', { country: 'NG' }).expect(200);
    await owner.rootApi.put('/v1/me/profile', { displayName: 'Amara Okafor' });
    await updateDetails(owner, LEGAL_DETAILS).expect(200);
    await owner.api
      .post('/settlement-accounts', {
        country: 'NG',
        bankCode: banks.items[0].code,
        accountNumber: '0123454821',
        pin: PIN,
      })
      .expect(200);

    expect(await getSteps(owner)).toEqual({
      name: true,
      business_details: true,
      pin: true,
      settlement_account: true,
    });
  });

  it('gives a Sales member only their name', async () => {
    const member = await addMember(server, await createOwner(server), 'sales');

    await member.api
      .get('/profile-checklist')
      .expect(200, { steps: [{ key: 'name', isDone: false }], verificationState: null });
  });
});
