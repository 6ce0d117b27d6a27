import { type RefObject, useEffect, useRef, useState } from 'react';
import type { LayoutChangeEvent, ScrollView } from 'react-native';

import { SPACING } from '@/constants/theme';

interface FocusedFieldScroll {
  scrollViewRef: RefObject<ScrollView | null>;
  handleViewportLayout(event: LayoutChangeEvent): void;
  /** Props for a field that is a direct child of the scroll view. */
  getFieldProps(name: string): { onFocus(): void; onLayout(event: LayoutChangeEvent): void };
}

/**
 * Keeps the focused field in view when the keyboard shrinks the scroll view or an error makes the
 * field taller. The system reveals only the caret, which leaves the error under the keyboard.
 */
export function useFocusedFieldScroll(): FocusedFieldScroll {
  const scrollViewRef = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [focusedName, setFocusedName] = useState('');
  const [fieldBottoms, setFieldBottoms] = useState<Partial<Record<string, number>>>({});
  const focusedBottom = fieldBottoms[focusedName];

  useEffect(() => {
    if (focusedBottom === undefined) return;
    scrollViewRef.current?.scrollTo({
      y: Math.max(0, focusedBottom + SPACING.md - viewportHeight),
    });
  }, [focusedBottom, viewportHeight]);

  return {
    scrollViewRef,
    handleViewportLayout: ({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height),
    getFieldProps: (name) => ({
      onFocus: () => setFocusedName(name),
      onLayout: ({ nativeEvent: { layout } }) =>
        setFieldBottoms((bottoms) => ({ ...bottoms, [name]: layout.y + layout.height })),
    }),
  };
}
