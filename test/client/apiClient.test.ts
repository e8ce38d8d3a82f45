import { jest } from '@jest/globals';
import { createApi } from '../../src/services/api';
import { startStandIn } from '../standIn/startStandIn';
import { listenOnLoopback } from '../support/network';
import { setUpServer } from '../support/setUpServer';

const standIn = setUpServer(startStandIn);

function createClient(baseUrl = standIn.url) {
  const listeners = { onUnauthorized: jest.fn(), onReachable: jest.fn(), onUnreachable: jest.fn() };
  return { ...listeners, api: createApi({ ...listeners, baseUrl, getToken: () => 'old-token' }) };
}

afterEach(() => standIn.setSwitches({}));

test('a 401 reports the token that was sent', async () => {
  const { api, onUnauthorized } = createClient();
  await expect(api.account.fetchProfile()).rejects.toMatchObject({ code: 'unauthorized' });
  expect(onUnauthorized).toHaveBeenCalledWith('old-token');
});

test.each([
  [{ isUnreachable: true }, 'offline'],
  [{ refusalCode: 'database_unavailable' }, 'database_unavailable'],
])('%j fails as %s without signing out', async (switches, code) => {
  const { api, onUnauthorized } = createClient();
  standIn.setSwitches(switches);
  await expect(api.account.fetchProfile()).rejects.toMatchObject({ code });
  expect(onUnauthorized).not.toHaveBeenCalled();
});

test.each([200, 401])("a captive portal's %i page counts as offline", async (status) => {
  const portal = await listenOnLoopback((_request, response) =>
    response.writeHead(status).end('<h1>Log in</h1>'),
  );
  const { api, onUnauthorized } = createClient(portal.url);
  const error = await api.favorites.removeHearts('place', ['heart']).catch((cause) => cause);
  await portal.stop();
  expect(error).toMatchObject({ code: 'offline' });
  expect(onUnauthorized).not.toHaveBeenCalled();
});
