// The virtualised list of archived sessions, drawn as one card per project.

import { FlashList } from '@shopify/flash-list';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import type {
  ArchivedProject,
  ArchivedSession,
} from '../../services/history/types';
import { RADIUS, SPACE } from '../../theme/tokens';
import { Row } from '../common/Row';
import { ArchivedSessionRow } from './ArchivedSessionRow';
import { formatSessionCount } from './historyText';
import { ProjectHeader } from './ProjectHeader';

interface Props {
  projects: readonly ArchivedProject[];
  onOpenSession: (sessionId: string) => void;
  onShowOlder: (project: ArchivedProject) => void;
  onDeleteProject: (project: ArchivedProject) => void;
  onEndReached: () => void;
}

type ListEntry =
  | { type: 'header' | 'older'; project: ArchivedProject }
  | { type: 'session'; session: ArchivedSession };

function listEntries(project: ArchivedProject): ListEntry[] {
  const hasOlder = project.sessionCount > project.sessions.length;
  return [
    { type: 'header', project },
    ...project.sessions.map(session => ({ type: 'session', session }) as const),
    ...(hasOlder ? [{ type: 'older', project } as const] : []),
  ];
}

function getEntryKey(entry: ListEntry): string {
  const id = entry.type === 'session' ? entry.session.id : entry.project.name;
  return `${entry.type}/${id}`;
}

export function HistoryList({
  projects,
  onOpenSession,
  onShowOlder,
  onDeleteProject,
  onEndReached,
}: Props) {
  const { colors } = useTheme();
  const entries = useMemo(() => projects.flatMap(listEntries), [projects]);

  function renderCardRow(entry: ListEntry) {
    if (entry.type === 'session') {
      return (
        <ArchivedSessionRow session={entry.session} onOpen={onOpenSession} />
      );
    }
    const { project } = entry;
    return (
      <Row
        title="Show older"
        value={formatSessionCount(
          project.sessionCount - project.sessions.length
        )}
        trailing={<ChevronDown size={18} color={colors.textMuted} />}
        onPress={() => onShowOlder(project)}
      />
    );
  }

  function renderEntry({ item, index }: { item: ListEntry; index: number }) {
    if (item.type === 'header') {
      return (
        <ProjectHeader project={item.project} onDelete={onDeleteProject} />
      );
    }
    const isFirst = entries[index - 1]?.type === 'header';
    const isLast = (entries[index + 1]?.type ?? 'header') === 'header';
    return (
      <View
        style={[
          styles.cardRow,
          { backgroundColor: colors.card, borderColor: colors.border },
          isFirst ? styles.firstRow : styles.laterRow,
          isLast && styles.lastRow,
        ]}
      >
        {renderCardRow(item)}
      </View>
    );
  }

  return (
    <FlashList
      data={entries}
      renderItem={renderEntry}
      keyExtractor={getEntryKey}
      getItemType={entry => entry.type}
      onEndReached={onEndReached}
      // By default a project that moves to the top would land above the view.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.xl },
  cardRow: { overflow: 'hidden' },
  firstRow: { borderTopLeftRadius: RADIUS.lg, borderTopRightRadius: RADIUS.lg },
  laterRow: { borderTopWidth: StyleSheet.hairlineWidth },
  lastRow: {
    borderBottomLeftRadius: RADIUS.lg,
    borderBottomRightRadius: RADIUS.lg,
  },
});
