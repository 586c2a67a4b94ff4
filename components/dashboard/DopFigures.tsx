import React from 'react';
import {useFormat} from '../../context/FormatContext';
import Figure from '../common/Figure';
import FigureRow from '../common/FigureRow';
import {useShownFix} from './useShownFix';

const DopFigures = () => {
  const format = useFormat();
  const {current, ageS} = useShownFix();
  const live = ageS === null ? current : null;

  return (
    <FigureRow>
      <Figure label="HDOP" quantity={format.number(live?.hdop, 1)} />
      <Figure label="VDOP" quantity={format.number(live?.vdop, 1)} />
      <Figure label="PDOP" quantity={format.number(live?.pdop, 1)} />
    </FigureRow>
  );
};

export default DopFigures;
