import type { Action } from '@/hooks/useAction';
import { useLayout } from '@/hooks/useLayout';
import { colors, hoverColors, sizes, space } from '@/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: Action;
  icon?: IconName;
  role?: 'radio' | 'checkbox';
}

export function Chip({ label, isSelected, onPress, icon, role = 'checkbox' }: ChipProps): ReactElement {
  const { isDesk } = useLayout();
  const color = isSelected ? colors.card : colors.ink;
  const iconName = icon ?? (isSelected && role === 'checkbox' ? 'check' : undefined);
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      aria-label={label}
      onPress={onPress}
      hoverColor={isSelected ? hoverColors.ink : hoverColors.plain}
      style={[styles.chip, isDesk && styles.deskChip, isSelected && styles.selected]}
    >
      {iconName && <Icon name={iconName} color={color} />}
      <AppText variant="strong" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    gap: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    // A capsule on one line, and a rounded box when the label wraps.
    borderRadius: sizes.touch / 2,
    borderWidth: sizes.border,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  deskChip: { minHeight: sizes.pointer, paddingHorizontal: space.lg },
  selected: { backgroundColor: colors.ink, borderColor: colors.ink },
});
