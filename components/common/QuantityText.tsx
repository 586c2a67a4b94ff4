import React from 'react';
import type {Quantity} from '../../utils/formatter';
import AppText, {type AppTextProps} from './AppText';

interface QuantityTextProps extends AppTextProps {
  quantity: Quantity;
}

/** A large figure with its unit in small type. */
const QuantityText = ({
  quantity: {value, unit},
  variant = 'figure',
  color,
  ...props
}: QuantityTextProps) => (
  <AppText variant={variant} color={color} {...props}>
    {value}
    {unit !== '' && (
      <AppText
        variant={variant === 'display' ? 'figure' : 'label'}
        weight="regular"
        color={color ?? 'muted'}>
        {`\u00a0${unit}`}
      </AppText>
    )}
  </AppText>
);

export default QuantityText;
