import React from 'react';
import {useTranslation} from 'react-i18next';
import {useNavigation} from '@react-navigation/native';
import {followTrack} from '../../redux/actions/guidanceActions';
import {useAppDispatch} from '../../redux/hooks/hooks';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';

const FollowTrackButtons = ({trackId}: {trackId: string}) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  const follow = (reversed: boolean) => {
    dispatch(followTrack(trackId, reversed));
    navigation.navigate('Navigate');
  };

  return (
    <ButtonRow>
      <Button
        label={t('tracks.follow')}
        icon="navigation"
        onPress={() => follow(false)}
      />
      <Button
        label={t('tracks.followReversed')}
        icon="undo-2"
        kind="secondary"
        onPress={() => follow(true)}
      />
    </ButtonRow>
  );
};

export default FollowTrackButtons;
