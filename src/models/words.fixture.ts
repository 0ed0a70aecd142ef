import { i18n } from '@lingui/core';

// Outside a production build, Lingui compiles the English that it is given.
i18n.loadAndActivate({ locale: 'en', messages: {} });
