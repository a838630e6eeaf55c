// Consecutive tool runs, folded into one row that expands.

import { compact } from 'es-toolkit/array/compact';
import { uniq } from 'es-toolkit/array/uniq';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../../context/ThemeContext';
import type { ToolGroupRow } from '../../../services/agents/conversationRows';
import { RADIUS, SPACE } from '../../../theme/tokens';
import { AppText } from '../../common/AppText';
import { Touchable } from '../../common/Touchable';
import { TOOL_STATUS_APPEARANCES } from './toolStatuses';

interface Props {
  group: ToolGroupRow;
  onToggle: (group: ToolGroupRow) => void;
}

function describeGroup({ steps, isPartial }: ToolGroupRow) {
  const failedCount = steps.filter(step => step.toolStatus === 'failed').length;
  const isRunning = steps.some(step => step.toolStatus === 'running');
  const finalStatus = failedCount > 0 ? 'failed' : 'ok';
  const count = `${steps.length}${isPartial ? '+' : ''}`;
  return {
    ...TOOL_STATUS_APPEARANCES[isRunning ? 'running' : finalStatus],
    title: compact([
      count === '1' ? '1 step' : `${count} steps`,
      failedCount > 0 && `${failedCount} failed`,
      isRunning && 'running',
    ]).join(', '),
    toolNames: uniq(compact(steps.map(step => step.toolName))).join(', '),
  };
}

export function ToolGroupHeader({ group, onToggle }: Props) {
  const { colors } = useTheme();
  const { icon: StatusIcon, color, title, toolNames } = describeGroup(group);
  const Chevron = group.isExpanded ? ChevronUp : ChevronDown;
  return (
    <Touchable
      label={`${title}: ${toolNames}`}
      aria-expanded={group.isExpanded}
      onPress={() => onToggle(group)}
      style={[
        styles.header,
        group.isExpanded && styles.expanded,
        { backgroundColor: colors.card },
      ]}
      testID="tool-group"
    >
      <StatusIcon size={18} color={colors[color]} />
      <View style={styles.labels}>
        <AppText variant="label">{title}</AppText>
        <AppText variant="footnote" color="textMuted" numberOfLines={1}>
          {toolNames}
        </AppText>
      </View>
      <Chevron size={18} color={colors.textMuted} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    marginTop: SPACE.md,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.md,
  },
  expanded: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  labels: { flex: 1 },
});
