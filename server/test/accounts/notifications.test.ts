import { describe, expect, it } from 'vitest';
import { NotifierService, type Notification } from '../../src/notifications/notifier.service.js';
import { addMember, createOwner, type TestMember } from '../support/accounts.js';
import { readSubjects } from '../support/auth.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

function notifyMember(member: TestMember, overrides: Partial<Notification> = {}) {
  return server.database.runInTransaction((tx) =>
    server.app.get(NotifierService).notifyMembers(tx, {
      businessId: member.business.id,
      audience: { userIds: [member.userId] },
      category: 'payments',
      title: 'You were paid',
      body: 'Bello Interiors paid ₦1,000.00.',
      ...overrides,
    }),
  );
}

async function listNotifications(member: TestMember) {
  return (await member.api.get('/notifications').expect(200)).body.items;
}

async function countUnread(member: TestMember) {
  return (await member.api.get('/home').expect(200)).body.unreadNotificationCount;
}

function setPreference(member: TestMember, category: string, isEnabled: boolean) {
  return member.rootApi.patch('/v1/me/email-preferences', { category, isEnabled });
}

describe('the inbox', () => {
  it('pages from the newest notification', async () => {
    const owner = await createOwner(server);
    for (const title of ['First', 'Second', 'Third']) {
      await notifyMember(owner, { title });
    }

    const firstPage = (await owner.api.get('/notifications', { limit: 2 })).body;
    const secondPage = (await owner.api.get('/notifications', { cursor: firstPage.nextCursor }))
      .body;

    expect([...firstPage.items, ...secondPage.items].map(({ title }) => title)).toEqual([
      'Third',
      'Second',
      'First',
    ]);
  });

  it('holds only what the member’s permissions select', async () => {
    const owner = await createOwner(server);
    const sales = await addMember(server, owner, 'sales');

    await notifyMember(owner, { audience: { permission: 'balance.view' } });

    expect([await countUnread(owner), await countUnread(sales)]).toEqual([1, 0]);
  });

  it('holds one notification for a deduplication key', async () => {
    const owner = await createOwner(server);

    await notifyMember(owner, { deduplicationKey: 'missing-account' });
    await notifyMember(owner, { deduplicationKey: 'missing-account' });

    expect(await listNotifications(owner)).toHaveLength(1);
  });

  it('marks one notification as read', async () => {
    const owner = await createOwner(server);
    await notifyMember(owner);
    await notifyMember(owner);
    const [newest] = await listNotifications(owner);

    await owner.api.post(`/notifications/${newest.id}/read`).expect(204);

    expect(await listNotifications(owner)).toMatchObject([{ isRead: true }, { isRead: false }]);
  });

  it('marks all of the caller’s notifications as read, and nobody else’s', async () => {
    const owner = await createOwner(server);
    const admin = await addMember(server, owner, 'admin');
    await notifyMember(owner, { audience: { permission: 'balance.view' } });

    await owner.api.post('/notifications/read').expect(204);

    expect([await countUnread(owner), await countUnread(admin)]).toEqual([0, 1]);
  });

  it('answers 404 for another member’s notification', async () => {
    const owner = await createOwner(server);
    const admin = await addMember(server, owner, 'admin');
    await notifyMember(owner);
    const [notification] = await listNotifications(owner);

    await admin.api.post(`/notifications/${notification.id}/read`).expect(404);
  });
});

describe('email preferences', () => {
  it('stop the email of a muted category but not its inbox entry', async () => {
    const owner = await createOwner(server);
    await setPreference(owner, 'payments', false).expect(200);

    await notifyMember(owner);

    expect(await readSubjects(server, owner.email)).toEqual([]);
    expect(await countUnread(owner)).toBe(1);
  });

  it('resume the email of a category that is enabled again', async () => {
    const owner = await createOwner(server);
    await setPreference(owner, 'payments', false).expect(200);
    await setPreference(owner, 'payments', true).expect(200);

    await notifyMember(owner);

    expect(await readSubjects(server, owner.email)).toEqual(['You were paid']);
  });

  it('keep concurrent changes to different categories', async () => {
    const owner = await createOwner(server);
    const categories = ['approvals', 'payments', 'transfers'];

    await Promise.all(categories.map((category) => setPreference(owner, category, false)));

    const { body } = await owner.rootApi.get('/v1/me/email-preferences').expect(200);
    expect(body.mutedCategories.sort()).toEqual(categories);
  });

  it('cannot mute security emails', async () => {
    await setPreference(await createOwner(server), 'security', false).expect(422);
  });
});
