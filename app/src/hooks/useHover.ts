import { useState } from 'react';
import type { PressableProps } from 'react-native';

interface Hover {
  isHovered: boolean;
  hoverHandlers: Pick<PressableProps, 'onHoverIn' | 'onHoverOut'>;
}

/** Tracks a mouse or trackpad pointer over the `Pressable` that receives `hoverHandlers`. */
export function useHover(): Hover {
  const [isHovered, setIsHovered] = useState(false);
  return { isHovered, hoverHandlers: { onHoverIn: () => setIsHovered(true), onHoverOut: () => setIsHovered(false) } };
}
