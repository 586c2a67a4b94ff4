import React from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {useTheme} from '../../context/ThemeContext';
import {useAppSelector} from '../../redux/hooks/hooks';
import {selectLibraryLoading} from '../../redux/slices/storageSlice';
import AppText from '../common/AppText';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import Card from '../common/Card';
import ContentColumn from '../common/ContentColumn';
import EmptyState from '../common/EmptyState';

interface NoWaypointsProps {
  onAdd(): void;
  onImport(): void;
}

const NoWaypoints = ({onAdd, onImport}: NoWaypointsProps) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const loading = useAppSelector(selectLibraryLoading);

  return (
    <ContentColumn>
      {loading ? (
        <Card>
          <ActivityIndicator aria-hidden size="large" color={colors.accent} />
          <AppText color="muted" centered>
            {t('waypoints.loading')}
          </AppText>
        </Card>
      ) : (
        <EmptyState
          icon="map-pin"
          title={t('waypoints.empty')}
          hint={t('waypoints.emptyHint')}>
          <ButtonRow>
            <Button icon="plus" label={t('waypoints.add')} onPress={onAdd} />
            <Button
              icon="download"
              kind="secondary"
              label={t('waypoints.importGpx')}
              onPress={onImport}
            />
          </ButtonRow>
        </EmptyState>
      )}
    </ContentColumn>
  );
};

export default NoWaypoints;
