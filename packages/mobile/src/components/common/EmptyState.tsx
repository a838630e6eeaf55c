// An empty, loading or error state, with the buddy in it.

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ExpressionName } from '../../buddies/expressions';
import { SPACE } from '../../theme/tokens';
import { BuddyPortrait } from '../pet/BuddyPortrait';
import { AppText } from './AppText';

interface Props {
  title: string;
  message?: string;
  expression?: ExpressionName;
  children?: ReactNode;
}

export function EmptyState({
  title,
  message,
  expression = 'curious',
  children,
}: Props) {
  return (
    <View style={styles.container}>
      <BuddyPortrait size={160} expression={expression} />
      <AppText variant="title" role="heading" style={styles.text}>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="textMuted" style={styles.text}>
          {message}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACE.sm, padding: SPACE.lg },
  text: { textAlign: 'center' },
});
