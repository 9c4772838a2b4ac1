import {Screen} from '../../component/Screen';
import {TopBar} from '../../component/TopBar';

export function ExportPage() {
  return (
    <Screen>
      <TopBar />
    </Screen>
  );
}
