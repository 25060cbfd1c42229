import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { G, Svg } from 'react-native-svg';

import { CANVAS_HEIGHT, CANVAS_WIDTH } from './dimensions';

interface IllustrationCanvasProps {
  description: string;
  children: ReactNode;
}

export function IllustrationCanvas({
  description,
  children,
}: IllustrationCanvasProps): ReactElement {
  return (
    <View accessible role="img" aria-label={description} style={styles.container}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${CANVAS_WIDTH} ${CANVAS_HEIGHT}`}>
        <G strokeLinecap="round" strokeLinejoin="round">
          {children}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: '100%', aspectRatio: CANVAS_WIDTH / CANVAS_HEIGHT },
});
