import type { Action } from '@/hooks/useAction';
import { space } from '@/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { AppText } from './AppText';
import { LinkButton } from './Button';
import { Inline, Stack } from './Layout';

interface SectionProps {
  title: string;
  hint?: string;
  link?: { label: string; onPress: Action; accessibilityLabel?: string } | false;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Section({ title, hint, link, style, children }: SectionProps): ReactElement {
  return (
    <Stack gap="sm" style={style}>
      <View>
        <Inline isSpread style={styles.heading}>
          <AppText variant="heading" role="heading" aria-level={2}>
            {title}
          </AppText>
          {link ? <LinkButton {...link} /> : null}
        </Inline>
        {hint ? <AppText variant="small">{hint}</AppText> : null}
      </View>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  // The height that a link takes, so that sections side by side line up with or without one.
  heading: { minHeight: space.xxl },
});
