import { useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';

/**
 * The library's web view. `fireEvent(canvas, 'stroke', points)` draws; as on a phone, the app hears
 * that the stroke ended and must then ask for the points.
 */
export default function SignatureCanvas({ ref, penColor, onEnd, onGetData }) {
  const groups = useRef([]);
  useImperativeHandle(ref, () => ({ getData: () => onGetData(JSON.stringify(groups.current)) }));
  const onStroke = (points) => {
    groups.current.push({
      color: penColor,
      points: points.map((point, time) => ({ ...point, time })),
    });
    onEnd();
  };
  return <View testID="signature-canvas" onStroke={onStroke} />;
}
