// One tool run of an expanded group: its name, status and summary.

import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../../context/ThemeContext';
import type { ToolStepRow } from '../../../services/agents/conversationRows';
import { RADIUS, SPACE } from '../../../theme/tokens';
import { AppText } from '../../common/AppText';
import { TOOL_STATUS_APPEARANCES } from './toolStatuses';

interface Props {
  row: ToolStepRow;
}

const MAX_SUMMARY_LINES = 6;
/** More than those lines hold. Text beyond it would only be measured. */
const MAX_SUMMARY_LENGTH = 1000;

export function ToolStep({ row: { step, isLast } }: Props) {
  const { colors } = useTheme();
  const status = TOOL_STATUS_APPEARANCES[step.toolStatus ?? 'running'];
  return (
    <View
      accessible
      style={[
        styles.step,
        isLast && styles.last,
        { backgroundColor: colors.card, borderColor: colors.border },
      ]}
      testID="tool-step"
    >
      <View style={styles.heading}>
        <AppText variant="label" numberOfLines={1} style={styles.name}>
          {step.toolName ?? 'Tool'}
        </AppText>
        <AppText variant="caption" color={status.color}>
          {status.label}
        </AppText>
      </View>
      {step.text !== '' && (
        <AppText
          variant="code"
          color="textMuted"
          numberOfLines={MAX_SUMMARY_LINES}
        >
          {step.text.slice(0, MAX_SUMMARY_LENGTH)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  step: {
    gap: SPACE.xs,
    padding: SPACE.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  last: {
    borderBottomLeftRadius: RADIUS.md,
    borderBottomRightRadius: RADIUS.md,
  },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
  name: { flex: 1 },
});
