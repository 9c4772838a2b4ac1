import type {IncomingItem, IncomingShareService} from '../../src/service/sharing';

export interface FakeIncomingShare extends IncomingShareService {
  /** Holds `item` until there is a subscriber, like a share that launches the app. */
  share(item: IncomingItem): void;
}

export function createFakeIncomingShare(): FakeIncomingShare {
  const pendingItems: IncomingItem[] = [];
  let listener: ((item: IncomingItem) => void) | null = null;

  function deliverItems(): void {
    if (listener !== null) {
      pendingItems.splice(0).forEach(item => listener?.(item));
    }
  }

  return {
    share(item) {
      pendingItems.push(item);
      deliverItems();
    },
    subscribe(newListener) {
      listener = newListener;
      deliverItems();
      return () => {
        listener = null;
      };
    },
  };
}
