import React from 'react';
import {useTranslation} from 'react-i18next';
import DetailRow from '../common/DetailRow';
import {useShownFix} from './useShownFix';

const FixTypeRow = () => {
  const {t} = useTranslation();
  const {current, ageS} = useShownFix();
  const stale = current !== null && ageS !== null;
  const fixType = stale ? 'unknown' : (current?.fixType ?? 'none');

  return (
    <DetailRow label={t('receiver.fixType')} value={t(`fixType.${fixType}`)} />
  );
};

export default FixTypeRow;
