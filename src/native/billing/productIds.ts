import type {ProductType} from '../../domain/entitlement';

/** App Store Connect and the Play Console must list the products under these ids. */
export const PRODUCT_IDS: Record<ProductType, string> = {
  monthly: 'app.fovea.reader.no_ads.monthly',
  lifetime: 'app.fovea.reader.no_ads.lifetime',
};

export function findProductType(productId: string): ProductType | undefined {
  return (['monthly', 'lifetime'] as const).find(type => PRODUCT_IDS[type] === productId);
}
