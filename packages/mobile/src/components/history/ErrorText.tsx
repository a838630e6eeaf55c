// An error line inside a settings card.

import { StyleSheet } from 'react-native';

import { SPACE } from '../../theme/tokens';
import { AppText } from '../common/AppText';

interface Props {
  children: string;
}

export function ErrorText({ children }: Props) {
  return (
    <AppText variant="footnote" color="danger" role="alert" style={styles.text}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
});
