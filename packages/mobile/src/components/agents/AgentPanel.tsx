// Home's agent bubbles, in a list of bounded height.

import { useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { useHomeLayout } from '../../hooks/useHomeLayout';
import { useAppSelector } from '../../hooks/useStore';
import { selectFollowedSessions } from '../../store/agents/agentSelectors';
import { selectMode } from '../../store/modes/modeSelectors';
import { RADIUS, SPACE } from '../../theme/tokens';
import { AgentBubble, BUBBLE_HEIGHT } from './AgentBubble';
import { CodeModeNotice } from './CodeModeNotice';

interface Props {
  onOpenConversation: (sessionId: string) => void;
  onOpenAgents: () => void;
}

const PORTRAIT_HEIGHT_FRACTION = 0.33;
const BUBBLE_PITCH = BUBBLE_HEIGHT + SPACE.sm;

/** Ends halfway through a bubble, which shows that the list scrolls. */
function getPortraitMaxHeight(windowHeight: number): number {
  const bubbleCount = (windowHeight * PORTRAIT_HEIGHT_FRACTION) / BUBBLE_PITCH;
  return (Math.max(2, Math.round(bubbleCount)) - 0.5) * BUBBLE_PITCH;
}

export function AgentPanel({ onOpenConversation, onOpenAgents }: Props) {
  const { isLandscape, panelMaxHeight } = useHomeLayout();
  const { height } = useWindowDimensions();
  const sessions = useAppSelector(selectFollowedSessions);
  const isCodeMode = useAppSelector(selectMode) === 'code';
  const listRef = useRef<ScrollView>(null);
  if (sessions.length === 0 && !isCodeMode) return null;
  const maxHeight = isLandscape ? panelMaxHeight : getPortraitMaxHeight(height);
  return (
    <ScrollView
      ref={listRef}
      // A new session comes last, where finished ones would keep it out of view.
      onContentSizeChange={() =>
        listRef.current?.scrollToEnd({ animated: false })
      }
      style={[styles.list, { maxHeight }]}
      contentContainerStyle={styles.content}
      alwaysBounceVertical={false}
      indicatorStyle="white"
      testID="agent-panel"
    >
      {sessions.map(session => (
        <AgentBubble
          key={session.id}
          session={session}
          onOpen={onOpenConversation}
        />
      ))}
      {isCodeMode && <CodeModeNotice onOpenAgents={onOpenAgents} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, borderRadius: RADIUS.xl },
  content: { gap: SPACE.sm },
});
