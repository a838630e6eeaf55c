// The words, icons and colours that describe a session.

import type { AgentState } from '@nodkin/shared';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import Code from 'lucide-react-native/icons/code';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Hand from 'lucide-react-native/icons/hand';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Pause from 'lucide-react-native/icons/pause';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { ThemeColors } from '../../context/ThemeContext';
import type { LiveSession } from '../../store/agents/agentsSlice';

export interface StatusAppearance {
  label: string;
  icon: LucideIcon;
  color: keyof ThemeColors;
}

export const SESSION_STATES = {
  idle: { label: 'Idle', icon: Pause, color: 'textMuted' },
  thinking: { label: 'Thinking', icon: Lightbulb, color: 'accentText' },
  typing: { label: 'Typing', icon: Code, color: 'accentText' },
  reading: { label: 'Reading', icon: BookOpen, color: 'accentText' },
  testing: { label: 'Testing', icon: FlaskConical, color: 'warning' },
  waiting_approval: { label: 'Needs input', icon: Hand, color: 'danger' },
  error: { label: 'Error', icon: TriangleAlert, color: 'danger' },
  done: { label: 'Done', icon: Check, color: 'success' },
} as const satisfies Record<AgentState, StatusAppearance>;

const AGENT_NAMES = new Map([
  ['claude', 'Claude Code'],
  ['codex', 'Codex'],
]);

export const JOIN_WIFI_TEXT = 'Join the same Wi-Fi as your computer';

export const formatAgentName = (agentKind: string) =>
  AGENT_NAMES.get(agentKind) ?? agentKind;

export const formatProject = (project: string) => project || 'No project';

export const formatAge = (ageMin: number) =>
  ageMin < 1 ? 'just now' : `${ageMin} min ago`;

export function formatTokenRate({ tokPerSec, isStale }: LiveSession): string {
  return tokPerSec === null || isStale
    ? '–'
    : String(Math.max(1, Math.round(tokPerSec)));
}

/** Such as "Codex · Testing" or "Codex · Done, 3 min ago". */
export function formatActivity(session: LiveSession): string {
  const { label } = SESSION_STATES[session.state];
  const age = session.state === 'done' ? `, ${formatAge(session.ageMin)}` : '';
  return `${formatAgentName(session.agentKind)} · ${label}${age}`;
}

/** The visible words in order, because voice control matches on them. */
export function describeSession(session: LiveSession, detail?: string): string {
  const staleness = session.isStale && 'last known state';
  return [
    formatProject(session.project),
    formatActivity(session),
    detail,
    staleness,
  ]
    .filter(Boolean)
    .join(', ');
}
