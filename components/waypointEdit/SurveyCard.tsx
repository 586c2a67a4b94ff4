import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import type {LatLon} from '../../models/position';
import type {Waypoint} from '../../models/waypoint';
import type {StackScreen} from '../../navigation/routes';
import ActionRow from '../common/ActionRow';
import Card from '../common/Card';
import Sheet from '../common/Sheet';
import LegToOther from './LegToOther';
import ProjectionForm from './ProjectionForm';

const SurveyCard = ({from}: {from: Waypoint}) => {
  const {t} = useTranslation();
  const navigation = useNavigation<StackScreen<'WaypointEdit'>['navigation']>();
  const [tool, setTool] = useState<'project' | 'inverse' | null>(null);

  const editNewPoint = (position: LatLon) => {
    setTool(null);
    navigation.push('WaypointEdit', {
      draft: {...position, symbol: from.symbol},
    });
  };

  return (
    <Card dense title={t('survey.title')}>
      <ActionRow
        opens
        icon="drafting-compass"
        label={t('survey.project')}
        onPress={() => setTool('project')}
      />
      <ActionRow
        opens
        icon="ruler"
        label={t('survey.inverse')}
        onPress={() => setTool('inverse')}
      />
      {tool && (
        <Sheet title={t(`survey.${tool}`)} onClose={() => setTool(null)}>
          {tool === 'project' ? (
            <ProjectionForm from={from} onDone={editNewPoint} />
          ) : (
            <LegToOther from={from} />
          )}
        </Sheet>
      )}
    </Card>
  );
};

export default SurveyCard;
