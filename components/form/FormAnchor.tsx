import { useContext, useEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';

import { spacing } from '@/constants/theme';

import { FormContext } from './FormContext';

interface FormAnchorProps {
  name: string;
  gap?: number;
  children: ReactNode;
}

/** Marks the part of a form that a link with `field=<name>` scrolls to. */
export function FormAnchor({ name, gap = spacing.md, children }: FormAnchorProps) {
  const registry = useContext(FormContext);
  const viewRef = useRef<View>(null);

  useEffect(() => {
    if (viewRef.current) registry?.views.set(name, viewRef.current);
    return () => void registry?.views.delete(name);
  }, [name, registry]);

  return (
    <View ref={viewRef} collapsable={false} style={{ gap }}>
      {children}
    </View>
  );
}
