import React from 'react';
import {useTranslation} from 'react-i18next';
import {SIZES, themedStyles} from '../../context/ThemeContext';
import type {Offer} from '../../geo/coordinates/parse';
import AppText from '../common/AppText';
import Touchable from '../common/Touchable';
import FromHere from './FromHere';

interface OfferedReadingProps {
  offer: Offer;
  onPress(): void;
}

const OfferedReading = ({
  offer: {text, reason, position},
  onPress,
}: OfferedReadingProps) => {
  const {t} = useTranslation();

  return (
    <Touchable onPress={onPress} style={useStyles().offer}>
      <AppText weight="medium" color="accent">
        {text}
      </AppText>
      {reason && (
        <AppText variant="caption">
          {t(`coordinates.reasons.${reason}`)}
        </AppText>
      )}
      <FromHere to={position} />
    </Touchable>
  );
};

const useStyles = themedStyles(colors => ({
  offer: {
    justifyContent: 'center',
    gap: 2,
    padding: SIZES.gap,
    borderRadius: 12,
    backgroundColor: colors.tint,
  },
}));

export default OfferedReading;
