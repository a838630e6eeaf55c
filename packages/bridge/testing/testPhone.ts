// A minimal phone: the real client channel on a real socket, with a record of
// everything that it sends and receives.

import { EventEmitter, once } from 'node:events';

import {
  openClientChannel,
  type BridgeEvent,
  type Credential,
  type Welcome,
} from '@nodkin/shared';
import { WebSocket } from 'ws';

const WAIT_TIMEOUT_MS = 30_000;

type EventOfType<Type> = Extract<BridgeEvent, { type: Type }>;

export type TestPhone = Awaited<ReturnType<typeof connectPhone>>;

/** Rejects with the refusal's reason, or `closed`, as the error's message. */
export async function connectPhone(
  address: string,
  credential: Credential,
  { cursor = null as string | null, phoneName = 'Test phone' } = {}
) {
  const socket = new WebSocket(`ws://${address}`);
  await once(socket, 'open');
  const emitter = new EventEmitter().setMaxListeners(0);
  const events: BridgeEvent[] = [];
  const sentFrames: Uint8Array[] = [];
  const receivedFrames: Uint8Array[] = [];
  let failure = 'closed';

  const channel = openClientChannel({
    credential,
    cursor,
    phoneName,
    sendFrame(frame) {
      sentFrames.push(frame);
      socket.send(frame);
    },
    onReady: welcome => emitter.emit('ready', welcome),
    onEvents(newEvents) {
      events.push(...newEvents);
      emitter.emit('events');
    },
    onFailure(reason) {
      failure = reason;
      socket.terminate();
    },
  });
  socket.on('error', () => socket.terminate());
  socket.on('message', (frame: Buffer) => {
    receivedFrames.push(frame);
    channel.receiveFrame(frame);
  });
  const closed = new Promise<void>(resolve => socket.on('close', resolve));
  const welcome = await new Promise<Welcome>((resolve, reject) => {
    emitter.once('ready', resolve);
    void closed.then(() => reject(new Error(failure)));
  });

  function listEvents<Type extends BridgeEvent['type']>(
    type: Type,
    startIndex = 0
  ) {
    return events
      .slice(startIndex)
      .filter((event): event is EventOfType<Type> => event.type === type);
  }

  return {
    socket,
    welcome,
    /** The credential for later connections. */
    credential: welcome.pairToken
      ? { bridgeId: welcome.bridgeId, pairToken: welcome.pairToken }
      : credential,
    events,
    sentFrames,
    receivedFrames,
    closed,
    listEvents,
    sendDecision: channel.sendDecision,
    getCursor: () => listEvents('cursor').at(-1)?.cursor ?? cursor,

    /** Resolves with the first event, past or future, that has these fields. */
    async waitForEvent<Type extends BridgeEvent['type']>(
      type: Type,
      fields: Partial<EventOfType<Type>> = {}
    ): Promise<EventOfType<Type>> {
      const signal = AbortSignal.timeout(WAIT_TIMEOUT_MS);
      const hasFields = (event: Record<string, unknown>) =>
        Object.entries(fields).every(([name, value]) => event[name] === value);
      let startIndex = 0;
      for (;;) {
        const event = listEvents(type, startIndex).find(hasFields);
        if (event !== undefined) return event;
        startIndex = events.length;
        await once(emitter, 'events', { signal }).catch(() => {
          throw new Error(`no ${type} event with ${JSON.stringify(fields)}`);
        });
      }
    },

    async close(): Promise<void> {
      socket.terminate();
      await closed;
    },
  };
}
