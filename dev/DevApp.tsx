import { App } from '../App';
import type { Services } from '../src/services/services';
import { BillingPanel } from './BillingPanel';
import type { FakeBilling } from './fake-billing';

interface DevAppProps {
  services: Services & { billing: FakeBilling };
}

/** The root of both development entries. */
export function DevApp({ services }: DevAppProps): React.JSX.Element {
  return (
    <>
      <App services={services} />
      <BillingPanel billing={services.billing} />
    </>
  );
}
