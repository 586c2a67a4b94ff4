import React, {
  useEffect,
  useMemo,
  useRef,
  useState,
  type PropsWithChildren,
} from 'react';
import BottomSheet, {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {useAnimatedReaction, useSharedValue} from 'react-native-reanimated';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {scheduleOnRN} from 'react-native-worklets';
import {SIZES} from '../../context/ThemeContext';
import ContentColumn from '../common/ContentColumn';
import {SHEET_CHROME, SHEET_HANDLE_HEIGHT} from '../common/SheetChrome';

/** Pulled down, the sheet still shows its first line. */
const LOWERED_HEIGHT = 104;
const MAX_WINDOW_SHARE = 0.48;
const RAISED = 1;

interface MapSheetProps {
  /** Told how many points of the map the sheet covers. */
  onCover(height: number): void;
}

/** A sheet that stays over a map, as tall as its content up to half the window. */
const MapSheet = ({onCover, children}: PropsWithChildren<MapSheetProps>) => {
  const sheet = useRef<BottomSheet>(null);
  const index = useSharedValue(RAISED);
  const maxHeight = useSafeAreaFrame().height * MAX_WINDOW_SHARE;
  const [contentHeight, setContentHeight] = useState(LOWERED_HEIGHT);
  const [hidden, setHidden] = useState(false);
  const [lowered, setLowered] = useState(false);
  const high = Math.ceil(
    Math.min(SHEET_HANDLE_HEIGHT + contentHeight, maxHeight),
  );
  const low = Math.min(LOWERED_HEIGHT, high - 1);
  const snapPoints = useMemo(() => [low, high], [low, high]);
  const covered = lowered ? low : high;

  // The library's onChange misses a drag that ends exactly on a snap point.
  useAnimatedReaction(
    () => Math.abs(index.get()) < 0.01,
    (isLowered, wasLowered) => {
      if (isLowered !== wasLowered) {
        scheduleOnRN(setLowered, isLowered);
      }
    },
  );
  useEffect(() => onCover(covered), [onCover, covered]);
  useEffect(() => sheet.current?.expand(), [high]);

  function onContentHeight(height: number) {
    setHidden(height === 0);
    if (height > 0) {
      setContentHeight(height);
    }
  }

  return (
    <BottomSheet
      // A hidden screen can measure as nothing, and the library then loses its place.
      key={String(hidden)}
      ref={sheet}
      {...SHEET_CHROME}
      index={RAISED}
      animatedIndex={index}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      enableOverDrag={false}
      animateOnMount={false}>
      <BottomSheetScrollView>
        <ContentColumn
          onLayout={({nativeEvent}) =>
            onContentHeight(nativeEvent.layout.height)
          }
          style={{paddingBottom: SIZES.gap}}>
          {children}
        </ContentColumn>
      </BottomSheetScrollView>
    </BottomSheet>
  );
};

export default MapSheet;
