const ERRORS = {
  cancelled: ['1', 'PurchaseCancelledError', 'Purchase was cancelled.'],
  storeProblem: ['2', 'StoreProblemError', 'There was a problem with the store.'],
  notAllowed: ['3', 'PurchaseNotAllowedError', 'The device or user is not allowed to make the purchase.'],
  network: ['10', 'NetworkError', 'Error performing request.'],
  pending: ['20', 'PaymentPendingError', 'The payment is pending.'],
};

/** Both platforms reject with the code as a string, and the details as data. */
export function storeError(kind: keyof typeof ERRORS) {
  const [code, readableErrorCode, message] = ERRORS[kind];
  const data = { code: Number(code), message, readableErrorCode, userCancelled: kind === 'cancelled' };
  return Object.assign(new Error(message), { code, data });
}

const product = (identifier: string, price: number) => ({
  identifier,
  title: `${identifier} (Children Routine)`,
  price,
  priceString: `${price.toFixed(2).replace('.', ',')} €`,
  currencyCode: 'EUR',
  productCategory: 'NON_SUBSCRIPTION',
  productType: 'CONSUMABLE',
});

/** Follows PurchasesPlugin.kt and PurchasesPlugin.swift. */
export default class Purchases {
  products = [product('tip_large', 9.99), product('tip_small', 1.99), product('tip_medium', 4.99)];
  charged: string[] = [];
  configured = false;
  /** Runs before the named method does, to hold it up or to refuse it. */
  before: Record<string, () => Promise<unknown>> = {};

  private readonly begin = async (method: string) => {
    if (!this.configured) throw new Error('Purchases must be configured before calling this function');
    await this.before[method]?.();
  };

  configure({ apiKey }) {
    if (!apiKey) throw new Error('Missing apiKey parameter');
    this.configured = true;
  }

  async getOfferings() {
    await this.begin('getOfferings');
    const availablePackages = this.products.map((product) => ({
      identifier: product.identifier,
      packageType: 'CUSTOM',
      offeringIdentifier: 'default',
      product,
    }));
    const current = availablePackages.length > 0 ? { identifier: 'default', availablePackages } : null;
    return { all: current ? { default: current } : {}, current };
  }

  async purchaseStoreProduct({ product: { identifier, productCategory } }) {
    if (!identifier || !productCategory) throw new Error('Missing product parameter');
    await this.begin('purchaseStoreProduct');
    this.charged.push(identifier);
    return {
      productIdentifier: identifier,
      customerInfo: { entitlements: { all: {}, active: {} } },
      transaction: { transactionIdentifier: `${this.charged.length}`, productIdentifier: identifier },
    };
  }
}
