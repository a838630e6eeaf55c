// A conversation's rows, or its loading, empty or error state.

import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';

import { useTheme } from '../../../context/ThemeContext';
import type {
  ConversationFeed,
  ConversationSnapshot,
} from '../../../services/agents/conversationFeed';
import { Button } from '../../common/Button';
import { EmptyState } from '../../common/EmptyState';
import { ConversationList } from './ConversationList';

interface Props {
  feed: ConversationFeed;
  snapshot: ConversationSnapshot;
}

export function ConversationContent({ feed, snapshot }: Props) {
  const { colors } = useTheme();
  const { status, items } = snapshot;
  if (status === 'ready' && items.length > 0) {
    return <ConversationList feed={feed} snapshot={snapshot} />;
  }
  return (
    <ScrollView contentContainerStyle={styles.centered}>
      {status === 'loading' && (
        <ActivityIndicator aria-label="Loading" color={colors.textMuted} />
      )}
      {status === 'ready' && (
        <EmptyState
          title="No messages"
          message="Prompts, replies and steps appear here as the agent works."
        />
      )}
      {status === 'failed' && (
        <EmptyState
          expression="sad"
          title="This conversation did not load"
          message="Nodkin could not read its history. Approvals still work."
        >
          <Button label="Try again" onPress={feed.loadNewestPage} />
        </EmptyState>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: 'center' },
});
