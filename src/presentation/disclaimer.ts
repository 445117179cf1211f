export const DISCLAIMER =
  'This is a planning model, not a cluster client. Broker limits, key distribution, rebalances, ' +
  'transactions, compression, storage and application behavior can change real outcomes. ' +
  'Validate results against the target cluster.';

export const SHORT_DISCLAIMER = 'Planning model. Validate results against your cluster.';
