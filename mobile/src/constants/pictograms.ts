import type { CategoryId } from '@toptan/contract/categories';
import type { ImageSourcePropType } from 'react-native';
import building from '../../assets/categories/building-materials.png';
import camping from '../../assets/categories/camping-gear.png';
import car from '../../assets/categories/car-accessories.png';
import cleaning from '../../assets/categories/cleaning-products.png';
import cosmetics from '../../assets/categories/cosmetics.png';
import food from '../../assets/categories/food.png';
import hardware from '../../assets/categories/hardware.png';
import textiles from '../../assets/categories/home-textiles.png';
import kitchenware from '../../assets/categories/kitchenware.png';
import stationery from '../../assets/categories/stationery.png';

/** The opacity of a pictogram that stands in for a photo. */
export const FAINT = 0.3;

export const PICTOGRAMS: Record<CategoryId, ImageSourcePropType> = {
  hardware,
  kitchenware,
  'home-textiles': textiles,
  food,
  'building-materials': building,
  'camping-gear': camping,
  stationery,
  cosmetics,
  'car-accessories': car,
  'cleaning-products': cleaning,
};
