// The few words under the pet.

import { StyleSheet } from 'react-native';

import { usePetPresentation } from '../../hooks/usePetPresentation';
import { TEXT_VARIANTS } from '../../theme/tokens';
import { AppText } from '../common/AppText';

const MAX_FONT_SCALE = 1.3;

export const CAPTION_HEIGHT = TEXT_VARIANTS.title.lineHeight * MAX_FONT_SCALE;

export function PetCaption() {
  const caption = usePetPresentation('caption');
  return (
    <AppText
      testID="pet-caption"
      variant="title"
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={styles.caption}
    >
      {caption}
    </AppText>
  );
}

const styles = StyleSheet.create({
  caption: {
    alignSelf: 'stretch',
    height: CAPTION_HEIGHT,
    // Android scales lineHeight past maxFontSizeMultiplier. No font size would
    // then fit the height, and adjustsFontSizeToFit would choose 4 points.
    lineHeight: undefined,
    textAlign: 'center',
  },
});
