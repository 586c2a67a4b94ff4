import React from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../context/FormatContext';
import {altitudeAccuracyM} from '../../geo/accuracy';
import Card from '../common/Card';
import Divider from '../common/Divider';
import Figure from '../common/Figure';
import FigureRow from '../common/FigureRow';
import DopFigures from '../fix/DopFigures';
import {useShownFix} from './useShownFix';

const AccuracyCard = () => {
  const {t} = useTranslation();
  const format = useFormat();
  const {last, color} = useShownFix();

  return (
    <Card title={t('dashboard.accuracy')}>
      <FigureRow>
        <Figure
          label={t('dashboard.horizontal')}
          quantity={format.accuracy(last?.hAccM)}
          color={color}
        />
        <Figure
          label={t('dashboard.vertical')}
          quantity={format.accuracy(last?.vAccM)}
          color={color}
        />
        <Figure
          label={t('dashboard.altitude')}
          quantity={format.accuracy(last && altitudeAccuracyM(last))}
          color={color}
        />
      </FigureRow>
      <Divider />
      <DopFigures />
    </Card>
  );
};

export default AccuracyCard;
