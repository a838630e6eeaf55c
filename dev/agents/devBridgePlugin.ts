// A Vite plugin that runs the real bridge beside the dev and preview servers.

import type { IncomingMessage, ServerResponse } from 'node:http';

import { onExit } from 'signal-exit';
import type { Plugin, PreviewServer, ViteDevServer } from 'vite';

import { createTemporaryHome } from '../../packages/bridge/testing';
import { CONTROL_PATH, type ControlName } from './controlProtocol';
import { startDevBridge, type Controls } from './devBridge';

const LOOPBACK_HOST = /^(127\.0\.0\.1|localhost):\d+$/;

/** Browsers put Origin on every POST. The Host check stops DNS rebinding. */
function isSameOriginPost({ method, headers }: IncomingMessage): boolean {
  return (
    method === 'POST' &&
    LOOPBACK_HOST.test(headers.host ?? '') &&
    headers.origin === `http://${headers.host}`
  );
}

async function handleControlRequest(
  controls: Controls,
  request: IncomingMessage,
  response: ServerResponse
) {
  const name = request.url?.slice(1) ?? '';
  if (!isSameOriginPost(request)) return response.writeHead(403).end();
  if (!Object.hasOwn(controls, name)) return response.writeHead(404).end();
  const body = JSON.stringify(await controls[name as ControlName]());
  return response
    .writeHead(200, { 'Content-Type': 'application/json' })
    .end(body);
}

async function attachBridge(server: ViteDevServer | PreviewServer) {
  const home = createTemporaryHome();
  const cleanupSteps = [home.remove];
  const cleanUp = () => cleanupSteps.forEach(runStep => runStep());
  const removeExitHandler = onExit(cleanUp);
  server.httpServer?.once('close', () => {
    removeExitHandler();
    cleanUp();
  });

  const { controls, killBridge } = await startDevBridge(home);
  cleanupSteps.unshift(killBridge);
  server.middlewares.use(CONTROL_PATH, (request, response, next) => {
    handleControlRequest(controls, request, response).catch(next);
  });
}

export function createDevBridgePlugin(): Plugin {
  return {
    name: 'nodkin-dev-bridge',
    configureServer: attachBridge,
    configurePreviewServer: attachBridge,
  };
}
