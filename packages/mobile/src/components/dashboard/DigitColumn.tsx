// One character of a figure that changes on the UI thread.

import { useDerivedValue, type SharedValue } from 'react-native-reanimated';

import { DIGIT_WIDTH_EM } from './dashboardLayout';
import { TextColumn, type FigureFont } from './TextColumn';

interface Props {
  text: SharedValue<string>;
  characterIndex: number;
  font: FigureFont;
}

const CHARACTERS = [...'0123456789-'];

export function DigitColumn({ text, characterIndex, font }: Props) {
  const character = useDerivedValue(() => text.get().charAt(characterIndex));
  return (
    <TextColumn
      options={CHARACTERS}
      selectedOption={character}
      font={font}
      width={font.fontSize * DIGIT_WIDTH_EM}
    />
  );
}
