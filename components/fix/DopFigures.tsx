import React from 'react';
import {useFormat} from '../../context/FormatContext';
import Figure from '../common/Figure';
import FigureRow from '../common/FigureRow';
import {useShownFix} from '../dashboard/useShownFix';

const DopFigures = () => {
  const format = useFormat();
  const {current} = useShownFix();

  return (
    <FigureRow>
      <Figure label="HDOP" quantity={format.number(current?.hdop, 1)} />
      <Figure label="VDOP" quantity={format.number(current?.vdop, 1)} />
      <Figure label="PDOP" quantity={format.number(current?.pdop, 1)} />
    </FigureRow>
  );
};

export default DopFigures;
