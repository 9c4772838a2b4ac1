import {Screen} from '../../component/Screen';
import {TopBar} from '../../component/TopBar';

export function ReaderPage() {
  return (
    <Screen>
      <TopBar />
    </Screen>
  );
}
