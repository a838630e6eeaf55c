// A Row with a switch.

import type { ReactNode } from 'react';
import { Pressable, StyleSheet, Switch } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsLocked } from '../../store/drive/driveSlice';
import { Row } from './Row';

interface Props {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({
  value,
  onChange,
  disabled = false,
  ...rowProps
}: Props) {
  const { colors } = useTheme();
  const isDisabled = useAppSelector(selectIsLocked) || disabled;
  // react-native-web takes the colour of the "on" thumb from activeThumbColor.
  const thumbProps = {
    thumbColor: colors.thumb,
    activeThumbColor: colors.thumb,
  };
  return (
    <Row
      {...rowProps}
      trailing={
        <>
          {/* A switch is under 44 points high, so the whole row takes the touch. */}
          <Pressable
            accessible={false}
            importantForAccessibility="no"
            tabIndex={-1}
            onPress={isDisabled ? undefined : () => onChange(!value)}
            style={StyleSheet.absoluteFill}
          />
          <Switch
            accessibilityLabel={rowProps.title}
            value={value}
            onValueChange={onChange}
            disabled={isDisabled}
            trackColor={{ false: colors.track, true: colors.accent }}
            ios_backgroundColor={colors.track}
            {...thumbProps}
          />
        </>
      }
    />
  );
}
