import {Screen} from '../../component/Screen';
import {TopBar} from '../../component/TopBar';

export function AboutPage() {
  return (
    <Screen>
      <TopBar />
    </Screen>
  );
}
