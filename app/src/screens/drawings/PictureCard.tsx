import { AppText, Stack, Touchable } from '@/components/common';
import { ScaffoldPicture } from '@/components/scaffold/ScaffoldPicture';
import type { Action } from '@/hooks/useAction';
import { colors, radii, sizes, space } from '@/theme';
import type { DrawingInput } from '@soleboard/core/scaffold/model';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

interface PictureCardProps {
  drawing: DrawingInput;
  pictureHeight: number;
  title: string;
  subtitle: string;
  onPress: Action;
  children?: ReactNode;
}

export function PictureCard({
  drawing,
  pictureHeight,
  title,
  subtitle,
  onPress,
  children,
}: PictureCardProps): ReactElement {
  return (
    <Touchable onPress={onPress} style={styles.card}>
      <View aria-hidden style={styles.picture}>
        <ScaffoldPicture drawing={drawing} style={{ height: pictureHeight }} />
      </View>
      <Stack gap="sm" style={styles.caption}>
        <View>
          <AppText variant="strong" numberOfLines={2}>
            {title}
          </AppText>
          <AppText variant="small">{subtitle}</AppText>
        </View>
        {children}
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  picture: { padding: space.sm, backgroundColor: colors.scene },
  caption: { padding: space.md },
});
