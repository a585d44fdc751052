import { act, screen } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

/** Sends `events` to the `type` gesture, such as `Pan`, of the last rendered `GestureDetector`. */
export function fireGesture(type, events) {
  const detector = screen.UNSAFE_getAllByType(GestureDetector).at(-1);
  const gesture = detector.props.gesture
    .toGestureArray()
    .find(({ handlerName }) => handlerName === `${type}GestureHandler`);
  act(() => fireGestureHandler(gesture, events));
}
