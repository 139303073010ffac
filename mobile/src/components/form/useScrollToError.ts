import { type RefObject, useEffect, useEffectEvent, useRef, useState } from 'react';
import type { View } from 'react-native';
import {
  type KeyboardAwareScrollViewRef,
  KeyboardController,
} from 'react-native-keyboard-controller';

import { spacing } from '@/theme/tokens';

import type { FieldFrameRegistry } from './FieldFrameRegistry';
import type { Form } from './useForm';

type ScrollTargets = {
  fieldFrames: FieldFrameRegistry;
  scrollViewRef: RefObject<KeyboardAwareScrollViewRef | null>;
  contentRef: RefObject<View | null>;
};

function measureTopOffset(view: View, ancestor: View): Promise<number> {
  return new Promise((resolve) => view.measureLayout(ancestor, (_left, top) => resolve(top)));
}

/** Scrolls to the topmost invalid field after each refused submission. */
export function useScrollToError<Values>(form: Form<Values>): ScrollTargets {
  const { errors, submitCount, isSubmitting } = form;
  const [fieldFrames] = useState<FieldFrameRegistry>(() => new Map());
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);

  const scrollToError = useEffectEvent(async () => {
    const invalidFrames = Object.keys(errors).flatMap((name) => fieldFrames.get(name) ?? []);
    if (invalidFrames.length === 0) return;
    // While the keyboard is open or closing, the scroll view follows the focused input.
    await KeyboardController.dismiss();
    const content = contentRef.current;
    if (content === null) return;
    const offsets = await Promise.all(invalidFrames.map((view) => measureTopOffset(view, content)));
    scrollViewRef.current?.scrollTo({ y: Math.min(...offsets) - spacing.medium, animated: false });
  });

  useEffect(() => {
    if (submitCount > 0 && !isSubmitting) void scrollToError();
  }, [submitCount, isSubmitting]);

  return { fieldFrames, scrollViewRef, contentRef };
}
