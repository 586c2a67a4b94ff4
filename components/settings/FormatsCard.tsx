import React from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../context/FormatContext';
import {useCoordinateText} from '../hooks/useCoordinateText';
import {
  COORDINATE_FORMATS,
  NORTH_REFERENCES,
  UNIT_SYSTEMS,
} from '../../models/settings';
import Card from '../common/Card';
import ChoiceRow from './ChoiceRow';

const EXAMPLE = {
  distanceM: 2500,
  speedMps: 5,
  altitudeM: 120,
  bearingDeg: 72,
  declinationDeg: 4,
  position: {lat: 48.249479, lon: 16.414501},
};

const FormatsCard = () => {
  const {t} = useTranslation();
  const format = useFormat();
  const coordinateText = useCoordinateText();
  const unitExamples = [
    format.distance(EXAMPLE.distanceM),
    format.speed(EXAMPLE.speedMps),
    format.length(EXAMPLE.altitudeM, 0),
  ];

  return (
    <Card dense title={t('settings.formats')}>
      <ChoiceRow
        name="units"
        label={t('settings.units')}
        hint={unitExamples.map(({text}) => text).join(' · ')}
        choices={UNIT_SYSTEMS}
        labelOf={units => t(`settings.unitSystems.${units}`)}
      />
      <ChoiceRow
        name="coordFormat"
        label={t('settings.coordFormat')}
        hint={coordinateText(EXAMPLE.position)}
        choices={COORDINATE_FORMATS}
        labelOf={String}
      />
      <ChoiceRow
        name="northRef"
        label={t('settings.northRef')}
        hint={format.direction(EXAMPLE.bearingDeg, EXAMPLE.declinationDeg).text}
        choices={NORTH_REFERENCES}
        labelOf={north => t(`compass.north.${north}`)}
      />
    </Card>
  );
};

export default FormatsCard;
