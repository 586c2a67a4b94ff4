import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import {useFormat} from '../../context/FormatContext';
import {useSetting} from '../../redux/hooks/hooks';
import ActionRow from '../common/ActionRow';
import Card from '../common/Card';
import Sheet from '../common/Sheet';
import AntennaHeightForm from './AntennaHeightForm';
import ChoiceRow from './ChoiceRow';

const ARRIVAL_RADII_M = [1, 2, 5, 10, 15, 25, 50, 100, 200, 500];
const TRACK_INTERVALS_S = [1, 2, 5, 10, 30, 60];

const FieldWorkCard = () => {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const antennaHeightM = useSetting('antennaHeightM');
  const receiver = useSetting('receiver');
  const [editingHeight, setEditingHeight] = useState(false);
  const closeSheet = () => setEditingHeight(false);

  return (
    <Card dense title={t('settings.fieldWork')}>
      <ChoiceRow
        name="arrivalRadiusM"
        label={t('settings.arrivalRadius')}
        hint={t('settings.arrivalRadiusHint')}
        choices={ARRIVAL_RADII_M}
        labelOf={radiusM => format.length(radiusM, 0).text}
      />
      <ChoiceRow
        name="trackIntervalS"
        label={t('settings.trackInterval')}
        hint={t('settings.trackIntervalHint')}
        choices={TRACK_INTERVALS_S}
        labelOf={intervalS => format.duration(intervalS).text}
      />
      <ActionRow
        opens
        label={t('settings.antennaHeight')}
        value={format.length(antennaHeightM, antennaHeightM > 0 ? 3 : 0).text}
        onPress={() => setEditingHeight(true)}
      />
      <ActionRow
        opens
        label={t('settings.receiver')}
        value={receiver?.name ?? t('settings.noReceiver')}
        onPress={() => navigation.navigate('Receiver')}
      />
      {editingHeight && (
        <Sheet title={t('settings.antennaHeight')} onClose={closeSheet}>
          <AntennaHeightForm onDone={closeSheet} />
        </Sheet>
      )}
    </Card>
  );
};

export default FieldWorkCard;
