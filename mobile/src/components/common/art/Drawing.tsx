import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { Shape } from './shapes';

interface DrawingProps {
  shapes: Shape[];
  size: number;
}

export const Drawing = memo(function Drawing({ shapes, size }: DrawingProps): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96" fill="none">
        {shapes.map((shape, index) => (
          <Path key={index} strokeLinecap="round" strokeLinejoin="round" {...shape} />
        ))}
      </Svg>
    </View>
  );
});
