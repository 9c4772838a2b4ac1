/** The entry point of debug builds: the real device adapters with fake billing and ads. */
import {Alert, AppRegistry} from 'react-native';
import {name as appName} from '../../app.json';
import {App} from '../../src/App';
import {createStoreBilling} from '../../src/native/billing/createStoreBilling';
import {createNativeServices} from '../../src/native/createNativeServices';
import {FakeAdService} from '../fakes/FakeAdService';
import {FakeBillingService} from '../fakes/FakeBillingService';

/** Set to true to buy in the store sandbox and watch the fake banners disappear. */
const USE_STORE_BILLING = false;

const billing = USE_STORE_BILLING ? createStoreBilling() : new FakeBillingService();
const ads = new FakeAdService({onInterstitial: () => Alert.alert('Placeholder interstitial ad')});
const services = {...createNativeServices(billing), ads};

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
