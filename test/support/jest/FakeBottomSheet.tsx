import type { BottomSheetProps } from '@gorhom/bottom-sheet';
import { type Ref, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

const CLOSED_INDEX = -1;

/**
 * Jest has no layout, so the real sheet never opens, and the library's mock
 * never closes. Swipe this one down with `fireEvent(sheet, 'swipeDown')`.
 */
export function FakeBottomSheet(
  props: BottomSheetProps & { ref?: Ref<object> },
) {
  const { ref, index = 0, children, onChange, onClose } = props;
  const [position, setPosition] = useState({ index, indexProp: index });
  if (position.indexProp !== index) {
    setPosition({ index, indexProp: index });
  }

  function snapToIndex(nextIndex: number) {
    if (nextIndex === position.index) {
      return;
    }
    setPosition({ index: nextIndex, indexProp: index });
    onChange?.(nextIndex, 0, 0);
    if (nextIndex === CLOSED_INDEX) {
      onClose?.();
    }
  }
  const closeSheet = () => snapToIndex(CLOSED_INDEX);
  const openSheet = () => snapToIndex(0);
  useImperativeHandle(ref, () => ({
    snapToIndex,
    expand: openSheet,
    collapse: openSheet,
    close: closeSheet,
    forceClose: closeSheet,
  }));

  const display = position.index === CLOSED_INDEX ? 'none' : 'flex';
  return (
    <View testID="bottom-sheet" style={{ display }} onSwipeDown={closeSheet}>
      {children}
    </View>
  );
}
