import { startTestServer } from './testServer';

/** Starts one server for the enclosing Jest suite. The returned object is filled in beforeAll. */
export function setUpServer(startImplementation = startTestServer) {
  const server = {};
  beforeAll(async () => Object.assign(server, await startImplementation()));
  afterAll(() => server.stop());
  return server;
}
