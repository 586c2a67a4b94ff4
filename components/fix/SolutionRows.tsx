import {useTranslation} from 'react-i18next';
import {useFormat} from '../../context/FormatContext';
import type {Fix} from '../../models/position';
import DetailRow from '../common/DetailRow';

const SolutionRows = ({fix}: {fix: Fix | null}) => {
  const {t} = useTranslation();
  const format = useFormat();

  return (
    <>
      <DetailRow
        label={t('figures.fixType')}
        value={t(`fixType.${fix?.fixType ?? 'none'}`)}
      />
      <DetailRow
        label={t('figures.horizontalAccuracy')}
        value={format.accuracy(fix?.hAccM).text}
      />
      <DetailRow
        label={t('figures.verticalAccuracy')}
        value={format.accuracy(fix?.vAccM).text}
      />
    </>
  );
};

export default SolutionRows;
