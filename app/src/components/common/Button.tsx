import { useAction, type Action } from '@/hooks/useAction';
import { useLayout } from '@/hooks/useLayout';
import { colors, hoverColors, radii, sizes, space, tones } from '@/theme';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const variants = {
  primary: { backgroundColor: colors.ink, borderColor: colors.ink, color: colors.card, hoverColor: hoverColors.ink },
  secondary: {
    backgroundColor: colors.card,
    borderColor: colors.fieldBorder,
    color: colors.ink,
    hoverColor: hoverColors.plain,
  },
  danger: {
    backgroundColor: tones.danger.color,
    borderColor: tones.danger.color,
    color: colors.card,
    hoverColor: hoverColors.danger,
  },
};

export interface ButtonProps {
  label: string;
  /** An async handler shows a spinner until it settles. */
  onPress: Action;
  icon?: IconName;
  variant?: keyof typeof variants;
  isDisabled?: boolean;
  /** Has less padding below the desk breakpoint, so that several fit in a row. */
  isCompact?: boolean;
  /** Replaces `label` as the accessible name, where several buttons share one label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  isDisabled,
  isCompact,
  accessibilityLabel,
  style,
}: ButtonProps): ReactElement {
  const { run, isRunning } = useAction(onPress);
  const { isDesk } = useLayout();
  const { color, hoverColor, ...surface } = variants[variant];
  return (
    <Touchable
      onPress={run}
      disabled={isDisabled}
      aria-label={accessibilityLabel ?? label}
      aria-busy={isRunning}
      hoverColor={hoverColor}
      style={[styles.button, isDesk ? styles.deskButton : isCompact && styles.compact, surface, style]}
    >
      {isRunning ? (
        <ActivityIndicator size={sizes.iconSmall} color={color} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={color} />
      )}
      <AppText variant="strong" color={color} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: Action;
  color?: string;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, color, isDisabled }: IconButtonProps): ReactElement {
  return (
    <Touchable onPress={onPress} disabled={isDisabled} aria-label={label} style={styles.iconButton}>
      <Icon name={icon} size={sizes.iconLarge} color={color} />
    </Touchable>
  );
}

/** Red text with a full-size touch target that takes no extra height in a row. */
export function LinkButton({
  label,
  onPress,
  accessibilityLabel,
}: Pick<ButtonProps, 'label' | 'onPress' | 'accessibilityLabel'>): ReactElement {
  return (
    <Touchable onPress={onPress} aria-label={accessibilityLabel} style={styles.link}>
      <AppText variant="strong" tone="brand">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touch,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    gap: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
    borderWidth: sizes.border,
    maxWidth: '100%',
  },
  compact: { paddingHorizontal: space.md, gap: space.xs },
  deskButton: { minHeight: sizes.pointer },
  iconButton: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.capsule,
  },
  link: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    marginVertical: -space.md,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
});
