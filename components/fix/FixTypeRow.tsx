import React from 'react';
import {useTranslation} from 'react-i18next';
import DetailRow from '../common/DetailRow';
import {useShownFix} from '../dashboard/useShownFix';

const FixTypeRow = () => {
  const {t} = useTranslation();
  const fixType = useShownFix().current?.fixType ?? 'none';

  return (
    <DetailRow label={t('receiver.fixType')} value={t(`fixType.${fixType}`)} />
  );
};

export default FixTypeRow;
