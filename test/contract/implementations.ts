import { startStandIn } from '../standIn/startStandIn';
import { startTestServer } from '../support/testServer';

export const IMPLEMENTATIONS = [
  ['server', startTestServer],
  ['stand-in', startStandIn],
];
