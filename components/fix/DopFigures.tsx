import {useFormat} from '../../context/FormatContext';
import type {Fix} from '../../models/position';
import Figure from '../common/Figure';
import FigureRow from '../common/FigureRow';

interface DopFiguresProps {
  fix: Pick<Fix, 'hdop' | 'vdop' | 'pdop'> | null;
}

const DopFigures = ({fix}: DopFiguresProps) => {
  const format = useFormat();

  return (
    <FigureRow>
      <Figure label="HDOP" quantity={format.number(fix?.hdop, 1)} />
      <Figure label="VDOP" quantity={format.number(fix?.vdop, 1)} />
      <Figure label="PDOP" quantity={format.number(fix?.pdop, 1)} />
    </FigureRow>
  );
};

export default DopFigures;
