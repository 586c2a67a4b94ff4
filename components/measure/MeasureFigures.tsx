import React from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../context/FormatContext';
import {measurePathM, type Measured} from '../../geo/measure';
import type {Quantity} from '../../utils/formatter';
import AppText from '../common/AppText';
import Figure from '../common/Figure';
import FigureRow from '../common/FigureRow';
import type {Measuring} from './useMeasuring';

const MeasureFigures = ({
  vertices,
  area,
}: Pick<Measuring, 'vertices' | 'area'>) => {
  const {t} = useTranslation();
  const format = useFormat();
  const distance = (metres: number) => format.distance(metres, 1);
  const figure = (
    label: string,
    {sphere, ellipsoid}: Measured,
    show: (amount: number) => Quantity,
  ) => (
    <Figure
      label={label}
      quantity={show(sphere)}
      note={t('measure.ellipsoid', {value: show(ellipsoid).text})}
    />
  );

  if (!area) {
    return vertices.length < 2 ? (
      <AppText variant="label" color="muted">
        {t('measure.distanceHint')}
      </AppText>
    ) : (
      <FigureRow>
        {figure(t('measure.distance'), measurePathM(vertices), distance)}
        {figure(
          t('measure.lastLeg'),
          measurePathM(vertices.slice(-2)),
          distance,
        )}
      </FigureRow>
    );
  }

  return 'problem' in area ? (
    <AppText
      variant="label"
      color={area.problem === 'crossesItself' ? 'warning' : 'muted'}>
      {t(`measure.${area.problem}`)}
    </AppText>
  ) : (
    <FigureRow>
      {figure(t('measure.area'), area.areaM2, format.area)}
      {figure(t('measure.perimeter'), area.perimeterM, distance)}
    </FigureRow>
  );
};

export default MeasureFigures;
