import React from 'react';
import {useTranslation} from 'react-i18next';
import {useAppDispatch, useSetting} from '../../redux/hooks/hooks';
import {settingsChanged} from '../../redux/slices/settingsSlice';
import {MAP_PROVIDER} from '../../services/map/provider';
import SwitchRow from '../common/SwitchRow';

const SettingSwitch = ({
  name,
}: {
  name: 'addressLookup' | 'workOffline' | 'keepScreenOn';
}) => {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();

  return (
    <SwitchRow
      label={t(`settings.${name}`)}
      hint={t(`settings.${name}Hint`, {provider: MAP_PROVIDER.name})}
      checked={useSetting(name)}
      onChange={checked => dispatch(settingsChanged({[name]: checked}))}
    />
  );
};

export default SettingSwitch;
