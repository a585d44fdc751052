import ZoomableView from '@/components/common/ZoomableView';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { createRental } from './support/accounts';
import { launchSignedIn, pressButton } from './support/app';
import { fireGesture } from './support/gestures';
import { ONE_PIXEL_PNG } from './support/pickers';

/** Opens a message's photo in a viewport of 400 by 600 points. */
async function openPhoto() {
  const { landlord, tenant, lease } = await createRental();
  const photo = await landlord.api.postForm('/media', { file: ONE_PIXEL_PNG });
  await landlord.api.post(`/leases/${lease.id}/messages`, { photoId: photo.id });
  await launchSignedIn(tenant, '/chat');
  await pressButton('Photo from Dana');
  const viewport = await waitFor(() => screen.UNSAFE_getByType(ZoomableView));
  fireEvent(viewport.findByType('View'), 'layout', {
    nativeEvent: { layout: { width: 400, height: 600 } },
  });
}

function getTransform() {
  const [, content] = screen.UNSAFE_getByType(ZoomableView).findAllByType('View');
  return Object.assign({}, ...StyleSheet.flatten(content.props.style).transform);
}

test('a pinch zooms in on the point between the fingers', async () => {
  await openPhoto();
  fireGesture('Pinch', [
    { scale: 1, focalX: 300, focalY: 200 },
    { scale: 2, focalX: 300, focalY: 200 },
  ]);

  expect(getTransform()).toEqual({ translateX: -100, translateY: 100, scale: 2 });
});

test("a drag stops at the zoomed photo's edge", async () => {
  await openPhoto();
  fireGesture('Tap', [{ state: State.BEGAN }, { state: State.ACTIVE, x: 200, y: 300 }]);
  fireGesture('Pan', [
    { translationX: 0, translationY: 0 },
    { translationX: -5000, translationY: 0 },
  ]);

  expect(getTransform()).toEqual({ translateX: -300, translateY: 0, scale: 2.5 });
});
