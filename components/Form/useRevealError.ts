import { useEffect, useRef, useState, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';

import { spacing } from '@/constants/theme';

interface Reveal {
  readonly marked: Set<View>;
  readonly scrollRef: RefObject<ScrollView | null>;
  readonly contentRef: RefObject<View | null>;
}

function topOf(field: View, content: View): Promise<number> {
  return new Promise((resolve) => field.measureLayout(content, (_left, top) => resolve(top)));
}

/** Scrolls to the first marked field after each try at saving. */
export function useRevealError(submitCount: number): Reveal {
  const [marked] = useState(() => new Set<View>());
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  useEffect(() => {
    const content = contentRef.current;
    if (!content || submitCount === 0 || marked.size === 0) return;
    void Promise.all([...marked].map((field) => topOf(field, content))).then((tops) =>
      scrollRef.current?.scrollTo({ y: Math.max(0, Math.min(...tops) - spacing.gap) }),
    );
  }, [marked, submitCount]);
  return { marked, scrollRef, contentRef };
}
