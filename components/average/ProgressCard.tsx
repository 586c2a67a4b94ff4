import React from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../context/FormatContext';
import {isSurveyGrade} from '../../geo/accuracy';
import type {Average} from '../../geo/averaging/average';
import {formatStopwatch} from '../../utils/dates';
import {quantity} from '../../utils/formatter';
import AppText from '../common/AppText';
import Card from '../common/Card';
import Divider from '../common/Divider';
import Figure from '../common/Figure';
import FigureRow from '../common/FigureRow';
import ScatterPlot from './ScatterPlot';

const ProgressCard = ({average}: {average: Average | null}) => {
  const {t} = useTranslation();
  const format = useFormat();

  return (
    <Card>
      <ScatterPlot average={average} />
      <Divider />
      <FigureRow>
        <Figure
          label={t('figures.accuracy')}
          quantity={format.accuracy(average?.fix.hAccM)}
        />
        <Figure
          label={t('average.spread')}
          quantity={format.length(
            average?.spreadM,
            isSurveyGrade(average?.fix) ? 3 : 1,
          )}
        />
        <Figure
          label={t('average.time')}
          quantity={quantity(formatStopwatch(average?.durationS ?? 0))}
        />
      </FigureRow>
      <AppText variant="caption" color="muted">
        {t('average.honesty')}
      </AppText>
    </Card>
  );
};

export default ProgressCard;
