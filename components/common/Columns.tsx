import React, {Children, type PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {SIZES} from '../../context/ThemeContext';

/** Even columns of figures or buttons. One that needs more room takes it, and the row wraps. */
const Columns = ({children}: PropsWithChildren) => {
  const minWidth =
    `${Math.floor(81 / Children.toArray(children).length)}%` as const;

  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child =>
          child && <View style={[styles.cell, {minWidth}]}>{child}</View>,
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SIZES.gap,
    columnGap: 8,
  },
  cell: {flexGrow: 1, maxWidth: '100%'},
});

export default Columns;
