import {Screen} from '../../component/Screen';
import {TopBar} from '../../component/TopBar';

export function RsvpPage() {
  return (
    <Screen>
      <TopBar />
    </Screen>
  );
}
