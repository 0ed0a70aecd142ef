import { init as initAngular } from '@sentry/angular';
import { captureException, close, init } from '@sentry/capacitor';
import { version } from '../../../package.json';
import { type Crash, crashOf } from '../../models/online/crash-report';

// Importing the SDK by name here, and this file lazily, lets the bundler drop replay and tracing.
export { captureException, close };

/** Starts the SDK with nothing that collects by itself. `allows` has the last word on each report. */
export function open(dsn: string, allows: (crash: Crash) => boolean): Promise<void> {
  return new Promise((resolve) => {
    init(
      {
        dsn,
        // `beforeSend` does not reach the native SDKs, which are left out of the phone projects.
        enableNative: false,
        enableNativeNagger: false,
        defaultIntegrations: false,
        sendDefaultPii: false,
        sendClientReports: false,
        maxBreadcrumbs: 0,
        beforeSend({ event_id, timestamp, exception }) {
          const crash = crashOf(exception?.values?.at(-1) ?? {});
          if (!allows(crash)) return null;
          return {
            type: undefined,
            event_id,
            timestamp,
            platform: 'javascript',
            release: `children-routine@${version}`,
            exception: { values: [crash] },
          };
        },
      },
      (options) => {
        initAngular(options);
        resolve();
      },
    );
  });
}
