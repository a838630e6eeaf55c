// What the agent services report to the store.

import type { AgentState, ChannelFailure } from '@nodkin/shared';

export interface BridgeEndpoint {
  /** A host name, an IPv4 address, or an IPv6 address without brackets. */
  address: string;
  port: number;
}

export interface StoredHost extends BridgeEndpoint {
  /** The bridge's identity, which does not change with its address. */
  id: string;
  label: string;
  /** Epoch milliseconds. */
  lastSeenAt: number;
}

export type ConnectionFailure = ChannelFailure | 'unreachable';
type HostStatus = 'connected' | 'connecting' | 'offline';

export interface Host extends StoredHost {
  status: HostStatus;
  /** Why the latest connection attempt failed, while the host is offline. */
  failure: ConnectionFailure | null;
}

export interface SessionActivity {
  id: string;
  hostId: string;
  project: string;
  agentKind: string;
  state: AgentState;
  /** Null with no figure, or with no turn running. */
  tokPerSec: number | null;
  /** On the phone's monotonic clock. */
  lastEventMs: number;
}

export interface PendingRequest {
  /** Unique across hosts, which `id` is not. */
  key: string;
  id: string;
  hostId: string;
  sessionId: string;
  tool: string;
  summary: string;
  actionable: boolean;
  /** Epoch milliseconds on the computer's clock. */
  createdAt: number;
  /** When the question returns to the computer, on the monotonic clock. */
  deadlineMs: number | null;
  /** A decision has been sent, and the bridge has not confirmed it yet. */
  isSent: boolean;
}

export interface AgentEvents {
  hosts: (hosts: Host[]) => void;
  /** Only the sessions that changed. */
  sessions: (sessions: SessionActivity[]) => void;
  requests: (requests: PendingRequest[]) => void;
  /** The link closed before the host confirmed a sent decision. */
  unconfirmedDecision: (hostId: string) => void;
  wifi: (hasWifi: boolean) => void;
}
