// A Row with a switch.

import { Switch } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { useAppSelector } from '../../hooks/useStore';
import { selectIsLocked } from '../../store/drive/driveSlice';
import { Row } from './Row';

interface Props {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({
  title,
  subtitle,
  value,
  onChange,
  disabled,
}: Props) {
  const { colors } = useTheme();
  const isLocked = useAppSelector(selectIsLocked);
  return (
    <Row
      title={title}
      subtitle={subtitle}
      trailing={
        <Switch
          aria-label={title}
          value={value}
          onValueChange={isLocked ? undefined : onChange}
          disabled={disabled}
          trackColor={{ false: colors.track, true: colors.accentText }}
          thumbColor={colors.thumb}
        />
      }
    />
  );
}
