import { useState } from 'react';
import type { PressableProps } from 'react-native';
import { useLayout } from './useLayout';

interface Hover {
  isHovered: boolean;
  hoverHandlers: Pick<PressableProps, 'onHoverIn' | 'onHoverOut'>;
}

/** From the desk breakpoint, tracks a pointer over the `Pressable` that receives `hoverHandlers`. */
export function useHover(): Hover {
  const { isDesk } = useLayout();
  const [isHovered, setIsHovered] = useState(false);
  return { isHovered, hoverHandlers: { onHoverIn: () => setIsHovered(isDesk), onHoverOut: () => setIsHovered(false) } };
}
