import { StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE } from '@lib/theme/theme';

export const THUMB_SIZE = 18;
const TRACK_HEIGHT = 6;

/** A slider takes a drag once it is clearly sideways, and leaves a vertical one to the list or sheet around it. */
export const SLIDE_ACTIVATION_OFFSETS: [number, number] = [-4, 4];
export const SLIDE_FAILURE_OFFSETS: [number, number] = [-12, 12];

/** The look that `Slider` and `RangeSlider` share. */
export const sliderStyles = StyleSheet.create({
  touchArea: { height: MIN_TOUCH_SIZE, paddingHorizontal: THUMB_SIZE / 2, justifyContent: 'center' },
  track: {
    height: TRACK_HEIGHT,
    marginHorizontal: -THUMB_SIZE / 2,
    borderRadius: TRACK_HEIGHT / 2,
    overflow: 'hidden',
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: THUMB_SIZE / 2 },
});
