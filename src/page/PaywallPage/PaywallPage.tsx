import {Screen} from '../../component/Screen';
import {TopBar} from '../../component/TopBar';

export function PaywallPage() {
  return (
    <Screen>
      <TopBar />
    </Screen>
  );
}
