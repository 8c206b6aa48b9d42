import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Cuts its children off at the outer range ring. */
export function CircularClip({ radiusPt, children }: { radiusPt: number; children: ReactNode }) {
  const diameterPt = 2 * radiusPt;
  return (
    <View style={[styles.clip, { width: diameterPt, height: diameterPt, borderRadius: radiusPt }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { position: 'absolute', overflow: 'hidden', pointerEvents: 'none' },
});
