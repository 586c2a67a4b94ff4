import React from 'react';
import {View, type ViewProps} from 'react-native';
import {SIZES, themedStyles} from '../../context/ThemeContext';
import AppText from './AppText';

interface CardProps extends ViewProps {
  title?: string;
  /** For rows that bring their own height, as settings do. */
  dense?: boolean;
}

const Card = ({title, dense, style, children, ...props}: CardProps) => {
  const styles = useStyles();

  return (
    <View {...props} style={[styles.card, dense && styles.dense, style]}>
      {title !== undefined && (
        <AppText
          role="heading"
          variant="label"
          weight="medium"
          color="accent"
          style={dense && styles.denseTitle}>
          {title}
        </AppText>
      )}
      {children}
    </View>
  );
};

const useStyles = themedStyles(colors => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: SIZES.radius,
    padding: SIZES.padding,
    gap: SIZES.gap,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
  dense: {paddingVertical: 8, gap: 2},
  denseTitle: {marginTop: 8},
}));

export default Card;
