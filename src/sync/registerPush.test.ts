import { createFakePush, FAKE_PUSH_TOKEN } from '@/dev/fakes/push';
import { openTestDatabases } from '@/tests/support/databases';
import { startTestStubServer } from '@/tests/support/stubServer';

import { registerPush } from './registerPush';

const PREFERENCES = { lang: 'en', notifyNews: true, notifyData: true, platform: 'ios' } as const;

async function createContext() {
  const server = await startTestStubServer({});
  const { catalogDatabase } = await openTestDatabases();
  return { server, serverUrl: server.url, catalogDatabase, push: createFakePush() };
}

test('sends an unchanged registration once', async () => {
  const context = await createContext();

  await registerPush(context, PREFERENCES);
  await registerPush(context, PREFERENCES);

  expect(context.server.pushRegistrations).toEqual([{ token: FAKE_PUSH_TOKEN, ...PREFERENCES }]);
});

test.each([{ lang: 'pt' }, { notifyNews: false }, { notifyData: false }] as const)(
  'repeats the registration after the change %j',
  async (change) => {
    const context = await createContext();
    await registerPush(context, PREFERENCES);

    await registerPush(context, { ...PREFERENCES, ...change });

    expect(context.server.pushRegistrations[1]).toMatchObject(change);
  },
);

test('repeats the registration after the token rotates', async () => {
  const context = await createContext();
  await registerPush(context, PREFERENCES);
  context.push.setToken('rotated-token');

  await registerPush(context, PREFERENCES);

  expect(context.server.pushRegistrations[1]?.token).toBe('rotated-token');
});

test.each([{ type: 'refuse', status: 429 }, { type: 'captive-portal' }] as const)(
  'repeats the registration after the fault %j',
  async (fault) => {
    const context = await createContext();
    context.server.setFault('/push/register', fault);
    expect(await registerPush(context, PREFERENCES)).toBe('failed');
    context.server.setFault('/push/register', null);

    expect(await registerPush(context, PREFERENCES)).toBe('registered');
    expect(context.server.pushRegistrations).toHaveLength(1);
  },
);

test('resends earlier preferences after a change whose outcome is unknown', async () => {
  const context = await createContext();
  await registerPush(context, PREFERENCES);
  context.server.setFault('/push/register', { type: 'refuse' });
  await registerPush(context, { ...PREFERENCES, notifyNews: false });
  context.server.setFault('/push/register', null);

  await registerPush(context, PREFERENCES);

  expect(context.server.pushRegistrations).toHaveLength(2);
});

test('sends concurrent changes in call order', async () => {
  const context = await createContext();

  await Promise.all([
    registerPush(context, PREFERENCES),
    registerPush(context, { ...PREFERENCES, lang: 'es' }),
  ]);

  expect(context.server.pushRegistrations.map(({ lang }) => lang)).toEqual(['en', 'es']);
});

test('neither prompts again nor registers after a denial', async () => {
  const context = await createContext();
  context.push.setPermission('denied');
  await registerPush(context, PREFERENCES);

  expect(await registerPush(context, PREFERENCES)).toBe('noToken');
  expect(context.push.getPermissionRequestCount()).toBe(1);
  expect(context.server.requests).toEqual([]);
});

test('does not prompt while both opt-ins are off', async () => {
  const context = await createContext();

  await registerPush(context, { ...PREFERENCES, notifyNews: false, notifyData: false });

  expect(context.push.getPermissionRequestCount()).toBe(0);
});
