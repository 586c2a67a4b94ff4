import React, {type PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import type {IconName} from '../../assets/svgs';
import {SIZES} from '../../context/ThemeContext';
import AppText from './AppText';
import Icon from './Icon';

export interface RowLayoutProps {
  label: string;
  hint?: string;
  /** For a hint that is a coordinate. */
  ltrHint?: boolean;
  icon?: IconName;
  /** The present choice or state. It drops under the label when space is short. */
  value?: string;
  danger?: boolean;
}

/** The shape that menu and settings rows share. Children sit at its end. */
const RowLayout = ({
  label,
  hint,
  ltrHint,
  icon,
  value,
  danger,
  children,
}: PropsWithChildren<RowLayoutProps>) => (
  <View style={styles.row}>
    {icon && <Icon name={icon} color={danger ? 'danger' : 'accent'} />}
    <View style={styles.texts}>
      <View style={styles.line}>
        <AppText color={danger ? 'danger' : 'text'} style={styles.text}>
          {label}
        </AppText>
        {value !== undefined && (
          <AppText weight="medium" color="accent" style={styles.text}>
            {value}
          </AppText>
        )}
      </View>
      {hint !== undefined && (
        <AppText variant="caption" color="muted" ltr={ltrHint}>
          {hint}
        </AppText>
      )}
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.target,
    paddingVertical: 8,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SIZES.gap,
  },
  texts: {flex: 1, gap: 2},
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SIZES.gap,
  },
  text: {maxWidth: '100%'},
});

export default RowLayout;
