import { AppText, Icon, Touchable } from '@/components/common';
import { colors, fonts, hoverColors, radii, sizes, space } from '@/theme';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { AppSection } from './feature';
import { openSection, useAppNavigation } from './hooks';

interface SectionButtonProps {
  section: AppSection;
  isActive: boolean;
  variant: 'tab' | 'rail' | 'sidebar';
}

export function SectionButton({ section, isActive, variant }: SectionButtonProps): ReactElement {
  const navigation = useAppNavigation();
  const isSidebar = variant === 'sidebar';
  const isHighlighted = isActive && variant !== 'tab';
  const color = isActive ? colors.brand : colors.secondary;
  return (
    <Touchable
      role="tab"
      aria-label={section.name}
      aria-selected={isActive}
      onPress={() => openSection(navigation, section.name)}
      hoverColor={isHighlighted ? colors.brandTint : hoverColors.plain}
      style={[styles[variant], isHighlighted && styles.active]}
    >
      <Icon name={section.icon} size={sizes.iconLarge} color={color} />
      <AppText
        variant={isSidebar ? 'strong' : 'caption'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={!isActive && styles.idleLabel}
      >
        {section.name}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, minHeight: sizes.tabBar, alignItems: 'center', justifyContent: 'center' },
  rail: { minHeight: sizes.header, alignItems: 'center', justifyContent: 'center', borderRadius: radii.field },
  sidebar: {
    minHeight: sizes.pointer,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radii.field,
  },
  active: { backgroundColor: colors.brandTint },
  idleLabel: { fontFamily: fonts.medium },
});
