import {getBrand, getModel} from 'react-native-device-info';
import type {DeviceLabel} from './types';

const MAX_LENGTH = 60;

export const deviceLabel: DeviceLabel = () => {
  const brand = getBrand();
  const model = getModel();
  // Some makers repeat the brand in the model: "TECNO" and "TECNO KG5".
  const label = model.toLowerCase().startsWith(brand.toLowerCase()) ? model : `${brand} ${model}`;
  return label.slice(0, MAX_LENGTH);
};
