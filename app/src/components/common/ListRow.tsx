import type { Action } from '@/hooks/useAction';
import { colors, hoverColors, sizes, space, type Tone } from '@/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon, IconTile, type IconName } from './Icon';
import { Fill } from './Layout';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** Replaces the chevron. Not for controls: use `action`. */
  trailing?: ReactNode;
  /** A control beside the row, outside its pressable area. */
  action?: ReactNode;
  /** Cuts the title and subtitle to two lines each, for a summary of records. */
  isBrief?: boolean;
  onPress?: Action;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  action,
  isBrief,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon ? <IconTile name={icon} tone={tone} /> : leading}
      <Fill>
        <AppText variant="strong" numberOfLines={isBrief ? 2 : 3}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="small" numberOfLines={isBrief ? 2 : 4}>
            {subtitle}
          </AppText>
        ) : null}
      </Fill>
      {trailing ?? (onPress && !action && <Icon name="chevron-right" color={colors.secondary} />)}
    </>
  );
  return (
    <View style={styles.container}>
      {onPress ? (
        <Touchable onPress={onPress} hoverColor={hoverColors.plain} style={styles.row}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.row}>{content}</View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center' },
  row: {
    flex: 1,
    minHeight: sizes.touch,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    gap: space.md,
    flexDirection: 'row',
    alignItems: 'center',
  },
  action: { paddingRight: space.sm },
});
