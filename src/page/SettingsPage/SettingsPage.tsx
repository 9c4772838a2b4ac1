import {Screen} from '../../component/Screen';
import {TopBar} from '../../component/TopBar';

export function SettingsPage() {
  return (
    <Screen>
      <TopBar />
    </Screen>
  );
}
