import React from 'react';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../context/FormatContext';
import type {StakeOutOffsets} from '../../geo/guidance/stakeOut';
import Figure from '../common/Figure';
import FigureRow from '../common/FigureRow';

const AXES = [
  {
    offset: 'northM',
    error: 'errorM',
    plus: 'north',
    minus: 'south',
    either: 'northSouth',
  },
  {
    offset: 'eastM',
    error: 'errorM',
    plus: 'east',
    minus: 'west',
    either: 'eastWest',
  },
  {
    offset: 'fillM',
    error: 'verticalErrorM',
    plus: 'fill',
    minus: 'cut',
    either: 'cutFill',
  },
] as const;

interface OffsetFiguresProps {
  offsets: StakeOutOffsets;
  decimals: number;
}

/** An offset inside the fix's own error is shown, but names no direction. */
const OffsetFigures = ({offsets, decimals}: OffsetFiguresProps) => {
  const {t} = useTranslation();
  const format = useFormat();

  return (
    <FigureRow>
      {AXES.map(({offset, error, plus, minus, either}) => {
        const offsetM = offsets[offset];
        const certain = offsetM !== null && Math.abs(offsetM) > offsets[error];
        const direction = (offsetM ?? 0) > 0 ? plus : minus;
        return (
          <Figure
            key={offset}
            label={t(`stakeOut.${certain ? direction : either}`)}
            quantity={format.length(offsetM && Math.abs(offsetM), decimals)}
            color={certain ? undefined : 'muted'}
            note={
              certain || offsetM === null
                ? undefined
                : t('stakeOut.withinError')
            }
          />
        );
      })}
    </FigureRow>
  );
};

export default OffsetFigures;
