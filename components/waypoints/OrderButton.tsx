import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import AppText from '../common/AppText';
import Icon from '../common/Icon';
import Touchable from '../common/Touchable';
import type {WaypointOrder} from './useOrderedWaypoints';

interface OrderButtonProps {
  order: WaypointOrder;
  onChange(order: WaypointOrder): void;
}

const OrderButton = ({order, onChange}: OrderButtonProps) => {
  const {t} = useTranslation();

  return (
    <Touchable
      aria-label={t(`waypoints.sortedBy.${order}`)}
      onPress={() => onChange(order === 'name' ? 'distance' : 'name')}
      style={styles.button}>
      <AppText variant="label" weight="medium" color="accent">
        {t(`waypoints.order.${order}`)}
      </AppText>
      <Icon name="arrow-down-up" size={18} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingStart: 6,
    paddingEnd: 14,
  },
});

export default OrderButton;
