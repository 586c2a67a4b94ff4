import React, {
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
} from 'react';
import BottomSheet, {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {SIZES} from '../../context/ThemeContext';
import ContentColumn from '../common/ContentColumn';
import {SHEET_CHROME, SHEET_HANDLE_HEIGHT} from '../common/SheetChrome';

/** Pulled down, the sheet still shows its first line. */
const LOWERED_HEIGHT = 104;
const MAX_WINDOW_SHARE = 0.48;

interface MapSheetProps {
  /** Told how many points of the map the sheet covers. */
  onCover(height: number): void;
}

/** A sheet that stays over a map, as tall as its content up to half the window. */
const MapSheet = ({onCover, children}: PropsWithChildren<MapSheetProps>) => {
  const maxHeight = useSafeAreaFrame().height * MAX_WINDOW_SHARE;
  const [contentHeight, setContentHeight] = useState(LOWERED_HEIGHT);
  const [lowered, setLowered] = useState(false);
  const high = Math.ceil(
    Math.min(SHEET_HANDLE_HEIGHT + contentHeight, maxHeight),
  );
  const low = Math.min(LOWERED_HEIGHT, high - 1);
  const snapPoints = useMemo(() => [low, high], [low, high]);
  const covered = lowered ? low : high;

  useEffect(() => onCover(covered), [onCover, covered]);

  return (
    <BottomSheet
      {...SHEET_CHROME}
      index={1}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      enableOverDrag={false}
      animateOnMount={false}
      onChange={index => setLowered(index === 0)}>
      <BottomSheetScrollView>
        <ContentColumn
          // A hidden screen measures as nothing.
          onLayout={({nativeEvent: {layout}}) =>
            layout.height > 0 && setContentHeight(layout.height)
          }
          style={{paddingBottom: SIZES.gap}}>
          {children}
        </ContentColumn>
      </BottomSheetScrollView>
    </BottomSheet>
  );
};

export default MapSheet;
