// The virtualised rows of a conversation. It follows new items until the user
// scrolls up, and loads older pages at the top.

import { FlashList, type ListRenderItemInfo } from '@shopify/flash-list';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { memo, useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFollowLatest } from '../../../hooks/useFollowLatest';
import type {
  ConversationFeed,
  ConversationSnapshot,
} from '../../../services/agents/conversationFeed';
import {
  createConversationRows,
  type ConversationRow,
  type ToolGroupRow,
} from '../../../services/agents/conversationRows';
import { SPACE } from '../../../theme/tokens';
import { Button } from '../../common/Button';
import { IconButton } from '../../common/IconButton';
import { MarkdownReply } from './MarkdownReply';
import { PromptBubble } from './PromptBubble';
import { ToolGroupHeader } from './ToolGroupHeader';
import { ToolStep } from './ToolStep';

interface Props {
  feed: ConversationFeed;
  snapshot: ConversationSnapshot;
}

/** Opens at the end of the last row, which may be taller than the screen. */
const INITIAL_SCROLL_PARAMS = { viewOffset: 100_000 };

const LONG_ROW_TEXT_LENGTH = 500;

const getRowKey = (row: ConversationRow) => row.key;

/** FlashList estimates heights by type, and mounts too many rows if it is low. */
function getRowType(row: ConversationRow): string {
  const isLong = 'text' in row && row.text.length > LONG_ROW_TEXT_LENGTH;
  return isLong ? `long-${row.type}` : row.type;
}

function toggleGroup(itemIds: ReadonlySet<string>, group: ToolGroupRow) {
  const nextItemIds = new Set(itemIds);
  for (const { id } of group.steps) {
    if (group.isExpanded) nextItemIds.delete(id);
    else nextItemIds.add(id);
  }
  return nextItemIds;
}

export const ConversationList = memo(function ConversationList({
  feed,
  snapshot,
}: Props) {
  const [expandedItemIds, setExpandedItemIds] = useState(new Set<string>());
  const { isFollowing, startFollowing, stopFollowing, listProps } =
    useFollowLatest<ConversationRow>(feed.setFollowing);
  const rows = useMemo(
    () => createConversationRows(snapshot, expandedItemIds),
    [snapshot, expandedItemIds]
  );

  const renderRow = useCallback(
    ({ item: row }: ListRenderItemInfo<ConversationRow>) => {
      function handleToggle(group: ToolGroupRow) {
        // Following would scroll the tapped group out of view.
        if (!group.isExpanded) stopFollowing();
        setExpandedItemIds(itemIds => toggleGroup(itemIds, group));
      }

      switch (row.type) {
        case 'prompt':
          return <PromptBubble text={row.text} />;
        case 'reply':
          return <MarkdownReply text={row.text} />;
        case 'toolGroup':
          return <ToolGroupHeader group={row} onToggle={handleToggle} />;
        case 'toolStep':
          return <ToolStep row={row} />;
      }
    },
    [stopFollowing]
  );

  return (
    <View style={styles.container}>
      <FlashList
        {...listProps}
        data={rows}
        renderItem={renderRow}
        keyExtractor={getRowKey}
        getItemType={getRowType}
        maintainVisibleContentPosition={{
          startRenderingFromBottom: true,
          // Its offset corrections would look like the user scrolling up.
          disabled: isFollowing,
        }}
        initialScrollIndexParams={INITIAL_SCROLL_PARAMS}
        onStartReached={feed.loadOlderPage}
        onStartReachedThreshold={1}
        // A page of folded steps can be too short to scroll to its start.
        ListHeaderComponent={
          snapshot.hasOlder ? (
            <Button
              tone="secondary"
              label="Show earlier"
              onPress={feed.loadOlderPage}
            />
          ) : null
        }
        contentContainerStyle={styles.content}
        tabIndex={0}
        testID="conversation"
      />
      {!isFollowing && (
        <View style={styles.jumpButton}>
          <IconButton
            label="Jump to latest"
            icon={ArrowDown}
            onPress={startFollowing}
          />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
  jumpButton: { position: 'absolute', right: SPACE.lg, bottom: SPACE.lg },
});
