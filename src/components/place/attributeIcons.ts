import type { Category, Feature } from '../../../domain/filters';
import type { IconName } from '../ui/Icon';

export const ATTRIBUTE_ICONS: Record<Category | Feature, IconName> = {
  trail: 'trail-sign-outline',
  park: 'leaf-outline',
  venue: 'umbrella-outline',
  water: 'water-outline',
  stroller: 'stroller',
  dogs: 'paw-outline',
  loop: 'sync-outline',
  challenging: 'trending-up-outline',
  spring: 'sparkles-outline',
  barbecue: 'flame-outline',
  free: 'pricetag-outline',
};
