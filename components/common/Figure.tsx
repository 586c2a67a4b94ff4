import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {ColorName} from '../../context/ThemeContext';
import {UNKNOWN, type Quantity} from '../../utils/formatter';
import AppText from './AppText';
import QuantityText from './QuantityText';

interface FigureProps {
  label: string;
  quantity: Quantity;
  note?: string;
  color?: ColorName;
}

/** A labelled reading, which a screen reader takes as one item. */
const Figure = ({label, quantity, note, color}: FigureProps) => {
  const {t} = useTranslation();
  const spoken =
    quantity === UNKNOWN ? t('common.notAvailable') : quantity.text;

  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${spoken}${note ? `, ${note}` : ''}`}
      style={styles.figure}>
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
      <QuantityText quantity={quantity} color={color} />
      {note !== undefined && (
        <AppText variant="tiny" color="muted">
          {note}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  figure: {gap: 2},
});

export default Figure;
