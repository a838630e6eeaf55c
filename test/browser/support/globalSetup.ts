// Builds and serves the app once for all browser tests.

import { startAppServer } from '../../../dev/automation/appServer';

export default async function setUpServer(project) {
  const server = await startAppServer();
  project.provide('appUrl', server.url);
  return server.close;
}
