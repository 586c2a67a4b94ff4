import type {IconName} from '../../assets/svgs';
import {drawnSymbol, type WaypointSymbol} from '../../models/waypoint';

const SYMBOL_ICONS: Record<WaypointSymbol, IconName> = {
  pin: 'map-pin',
  flag: 'flag',
  survey: 'crosshair',
  summit: 'mountain',
  camp: 'tent',
  water: 'droplet',
  shelter: 'house',
  car: 'car',
  anchor: 'anchor',
  fishing: 'fish',
  danger: 'triangle-alert',
  firstAid: 'cross',
};

export const symbolIcon = (symbol: string) => SYMBOL_ICONS[drawnSymbol(symbol)];
