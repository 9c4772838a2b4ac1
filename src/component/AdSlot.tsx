import type {AdPlacement} from '../service/ads';

export function AdSlot(_props: {placement: AdPlacement}) {
  return null;
}
