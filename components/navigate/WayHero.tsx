import React from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useFormat} from '../../context/FormatContext';
import {useAppSelector} from '../../redux/hooks/hooks';
import {selectWay} from '../../redux/slices/guidanceSelectors';
import AppText from '../common/AppText';
import QuantityText from '../common/QuantityText';
import DirectionArrow from './DirectionArrow';

const WayHero = ({alongTrack}: {alongTrack: boolean}) => {
  const {t} = useTranslation();
  const distance = useFormat().distance(useAppSelector(selectWay)?.remainingM);
  const label = t(alongTrack ? 'navigate.distanceLeft' : 'navigate.distance');

  return (
    <>
      <DirectionArrow />
      <View accessible role="group" aria-label={`${label}: ${distance.text}`}>
        <QuantityText
          quantity={distance}
          variant="display"
          color="onHeader"
          centered
          maxFontSizeMultiplier={1.2}
        />
        {alongTrack && (
          <AppText variant="label" color="onHeader" centered>
            {label}
          </AppText>
        )}
      </View>
    </>
  );
};

export default WayHero;
