import type { Action } from '@/hooks/useAction';
import { useLayout } from '@/hooks/useLayout';
import { colors, sizes, space, textStyles, tones, type Tone } from '@/theme';
import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Inline } from './Layout';

/** A longer `figure` needs the icon's space. */
const MAX_LENGTH_BESIDE_ICON = { narrow: 6, phone: 9 };

interface FigureTileProps {
  figure: string;
  label: string;
  detail: string;
  icon: IconName;
  tone: Tone;
  onPress?: Action;
}

/** Sizes itself to share a wrapping row with other tiles. */
export function FigureTile({ figure, label, detail, icon, tone, onPress }: FigureTileProps): ReactElement {
  const gradientId = useId();
  const { isNarrow, isDesk } = useLayout();
  const hasIcon = isDesk || figure.length <= MAX_LENGTH_BESIDE_ICON[isNarrow ? 'narrow' : 'phone'];
  return (
    <Card onPress={onPress} style={styles.tile}>
      <View style={StyleSheet.absoluteFill} aria-hidden>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0.1">
              <Stop offset="0.45" stopColor={colors.card} />
              <Stop offset="1" stopColor={tones[tone].tint} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <Inline isSpread gap="xs">
        <AppText
          style={styles.figure}
          variant={!isDesk && figure.length > 8 ? 'title' : 'display'}
          tone={tone}
          numberOfLines={1}
        >
          {figure}
        </AppText>
        {hasIcon && <Icon name={icon} size={sizes.iconLarge} color={tones[tone].color} />}
      </Inline>
      <AppText variant="strong">{label}</AppText>
      <AppText variant="small">{detail}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  figure: { lineHeight: textStyles.display.lineHeight },
  tile: { flexGrow: 1, flexBasis: sizes.figureTile, padding: space.md, gap: 0 },
});
