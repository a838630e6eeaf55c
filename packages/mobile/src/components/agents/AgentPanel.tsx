// Home's agent bubbles, in a list of bounded height.

import { useCallback, useEffect, useRef } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';

import { useHomeLayout } from '../../hooks/useHomeLayout';
import { useAppSelector } from '../../hooks/useStore';
import {
  selectFeaturedSessionId,
  selectFollowedSessions,
} from '../../store/agents/agentSelectors';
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
  const featuredSessionId = useAppSelector(selectFeaturedSessionId);
  const listRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const featuredRef = useRef<View>(null);
  const maxHeight = isLandscape ? panelMaxHeight : getPortraitMaxHeight(height);

  // Bubbles keep their order, so finished ones could hide a working one.
  const scrollToFeatured = useCallback(() => {
    if (featuredRef.current === null || contentRef.current === null) {
      listRef.current?.scrollToEnd({ animated: false });
      return;
    }
    featuredRef.current.measureLayout(
      contentRef.current,
      (_left, top, _width, bubbleHeight) =>
        listRef.current?.scrollTo({
          y: Math.max(0, top + bubbleHeight - maxHeight),
          animated: false,
        })
    );
  }, [maxHeight]);
  useEffect(scrollToFeatured, [featuredSessionId, scrollToFeatured]);

  if (sessions.length === 0 && !isCodeMode) return null;
  return (
    <ScrollView
      ref={listRef}
      onContentSizeChange={scrollToFeatured}
      style={[styles.list, { maxHeight }]}
      alwaysBounceVertical={false}
      indicatorStyle="white"
      testID="agent-panel"
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        {sessions.map(session => (
          <View
            key={session.id}
            ref={session.id === featuredSessionId ? featuredRef : null}
            collapsable={false}
          >
            <AgentBubble session={session} onOpen={onOpenConversation} />
          </View>
        ))}
        {isCodeMode && <CodeModeNotice onOpenAgents={onOpenAgents} />}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, borderRadius: RADIUS.xl },
  content: { gap: SPACE.sm },
});
