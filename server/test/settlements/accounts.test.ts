import { describe, expect, it } from 'vitest';
import { addMember, createOwner, PIN, type TestMember } from '../support/accounts.js';
import { addSettlementAccount, postSettlementAccount } from '../support/settlements.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

function lookUpAccount(member: TestMember, overrides = {}) {
  return member.api.post('/bank-account-lookups', {
    country: 'NG',
    bankCode: 'NG001',
    accountNumber: '0123452291',
    ...overrides,
  });
}

async function listAccounts(member: TestMember) {
  return (await member.api.get('/settlement-accounts').expect(200)).body.items;
}

function deleteAccount(member: TestMember, { id }: { id: string }, pin = PIN) {
  return member.api.delete(`/settlement-accounts/${id}`, { pin });
}

describe('an account lookup', () => {
  it.each(['0123 452 291', '012-345-2291', ' 0123\u00a0452–291\u200e', '０１２３４５２２９１'])(
    'reads %j as 0123452291',
    async (accountNumber) => {
      const { body } = await lookUpAccount(await createOwner(server), { accountNumber }).expect(
        200,
      );

      expect(body).toMatchObject({
        accountNumber: '0123452291',
        accountName: 'Okafor Textiles',
        currency: 'NGN',
      });
    },
  );

  it('accepts an IBAN in lower case', async () => {
    const account = {
      country: 'DE',
      bankCode: 'DE001',
      accountNumber: 'de02 1203 0000 0000 2020 51',
    };

    const { body } = await lookUpAccount(await createOwner(server), account).expect(200);

    expect(body).toMatchObject({ accountNumber: 'DE02120300000000202051', currency: 'EUR' });
  });

  it.each([
    [{ accountNumber: '012345229' }, 'accountNumber', 'Enter the account number’s 10 digits.'],
    [
      { accountNumber: '0123450000' },
      'accountNumber',
      'Niger Bank has no account with this number.',
    ],
    [{ bankCode: 'GH001' }, 'bankCode', 'Choose a bank from the list.'],
    [{ country: 'AQ' }, 'country', 'We can’t pay banks in that country yet.'],
  ])('refuses %j at its field', async (overrides, field, message) => {
    const { body } = await lookUpAccount(await createOwner(server), overrides).expect(422);

    expect(body.errors).toEqual([{ field, message }]);
  });

  it('is limited to 60 in ten minutes for a user', async () => {
    const owner = await createOwner(server);
    for (let index = 0; index < 60; index++) {
      await lookUpAccount(owner).expect(200);
    }

    await lookUpAccount(owner).expect(429);
  });
});

describe('adding a settlement account', () => {
  it('lists it as the default, with its number masked', async () => {
    const owner = await createOwner(server);

    const { id } = await addSettlementAccount(owner);

    expect(await listAccounts(owner)).toEqual([
      {
        id,
        country: 'NG',
        currency: 'NGN',
        bankName: 'Niger Bank',
        accountName: 'Okafor Textiles',
        maskedAccountNumber: '•••• 2291',
        isDefault: true,
      },
    ]);
  });

  it('makes the first account of each currency its default', async () => {
    const owner = await createOwner(server);
    await addSettlementAccount(owner);

    const secondAccount = await addSettlementAccount(owner, { accountNumber: '0123457730' });
    const cediAccount = await addSettlementAccount(owner, { country: 'GH', bankCode: 'GH001' });

    expect([secondAccount.isDefault, cediAccount.isDefault]).toEqual([false, true]);
  });

  it('leaves one default when several members add accounts together', async () => {
    const owner = await createOwner(server);
    const admins = await Promise.all([1, 2, 3].map(() => addMember(server, owner, 'admin')));

    await Promise.all(
      admins.map((admin, index) =>
        addSettlementAccount(admin, { accountNumber: `012345777${index}` }),
      ),
    );

    expect((await listAccounts(owner)).map((account) => account.isDefault)).toEqual([
      true,
      false,
      false,
    ]);
  });

  it('refuses the same account however it is typed', async () => {
    const owner = await createOwner(server);
    await addSettlementAccount(owner);

    const { body } = await postSettlementAccount(owner, { accountNumber: '012 345 2291' }).expect(
      422,
    );

    expect(body.code).toBe('settlement_account_exists');
  });

  it('refuses an eleventh account in one currency', async () => {
    const owner = await createOwner(server);
    for (let index = 0; index < 10; index++) {
      await addSettlementAccount(owner, { accountNumber: `012345777${index}` });
    }

    await postSettlementAccount(owner).expect(409);
  });

  it('emails the owner when an admin does it', async () => {
    const owner = await createOwner(server);

    await addSettlementAccount(await addMember(server, owner, 'admin'));

    const [message] = await server.readMail(owner.email);
    expect(message!.subject).toBe('Your settlement details changed');
    expect(message!.text).toContain('Niger Bank •••• 2291');
  });
});

describe('changing settlement accounts', () => {
  it('moves the default to the chosen account', async () => {
    const owner = await createOwner(server);
    await addSettlementAccount(owner);
    const { id } = await addSettlementAccount(owner, { accountNumber: '0123457730' });

    await owner.api.post(`/settlement-accounts/${id}/default`, { pin: PIN }).expect(204);

    expect(await listAccounts(owner)).toMatchObject([
      { id, isDefault: true },
      { isDefault: false },
    ]);
  });

  it('refuses to delete a default that another account would have to replace', async () => {
    const owner = await createOwner(server);
    const defaultAccount = await addSettlementAccount(owner);
    await addSettlementAccount(owner, { accountNumber: '0123457730' });

    const { body } = await deleteAccount(owner, defaultAccount).expect(409);

    expect(body.code).toBe('settlement_account_is_default');
  });

  it('allows a deleted account to be added again', async () => {
    const owner = await createOwner(server);
    await deleteAccount(owner, await addSettlementAccount(owner)).expect(204);

    const { id } = await addSettlementAccount(owner);

    expect(await listAccounts(owner)).toMatchObject([{ id, isDefault: true }]);
  });

  it('answers 404 for another business’s account', async () => {
    const account = await addSettlementAccount(await createOwner(server));

    await deleteAccount(await createOwner(server), account).expect(404);
  });

  it('needs the right PIN for every change', async () => {
    const owner = await createOwner(server);
    const account = await addSettlementAccount(owner);
    const pin = '0000';

    const responses = [
      await postSettlementAccount(owner, { accountNumber: '0123457730', pin }),
      await owner.api.post(`/settlement-accounts/${account.id}/default`, { pin }),
      await deleteAccount(owner, account, pin),
      await owner.api.put('/settlement-destination', {
        currency: 'NGN',
        destination: 'wallet',
        pin,
      }),
    ];

    expect(responses.map(({ body }) => body.code)).toEqual(Array(4).fill('pin_incorrect'));
  });
});
