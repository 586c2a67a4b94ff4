import React from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../context/FormatContext';
import {useCoordinateText} from '../../context/useCoordinateText';
import {isSurveyGrade} from '../../geo/accuracy';
import type {Average} from '../../geo/averaging';
import {useSetting} from '../../redux/hooks/hooks';
import Card from '../common/Card';
import DetailRow from '../common/DetailRow';
import AntennaCaveat from '../dashboard/AntennaCaveat';

/** What Save would store. */
const ResultCard = ({
  average: {fix, fixCount, scatter},
}: {
  average: Average;
}) => {
  const {t} = useTranslation();
  const format = useFormat();
  const coordinateText = useCoordinateText();
  const antennaHeightM = useSetting('antennaHeightM');
  const precise = isSurveyGrade(fix);
  const groundM =
    fix.altitudeM === null ? null : fix.altitudeM - antennaHeightM;

  return (
    <Card>
      <DetailRow
        ltr
        label={t('average.position')}
        value={coordinateText(fix, {precise})}
      />
      <DetailRow
        ltr
        label={t('dashboard.altitude')}
        value={format.length(groundM, precise ? 2 : 1).text}
      />
      <AntennaCaveat />
      <DetailRow
        label={t('average.fixes')}
        value={format.number(fixCount).text}
      />
      <DetailRow
        label={t('average.outliers')}
        value={format.number(scatter.length - fixCount).text}
      />
      <DetailRow
        ltr
        label={t('receiver.vertical')}
        value={format.accuracy(fix.vAccM).text}
      />
      <DetailRow
        label={t('receiver.fixType')}
        value={t(`fixType.${fix.fixType}`)}
      />
    </Card>
  );
};

export default ResultCard;
