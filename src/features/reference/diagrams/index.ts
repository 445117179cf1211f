import type {ComponentType} from 'react';
import type {PlateKey} from '../plates';
import {CAPACITY_DIAGRAMS} from './capacity';
import {CONSUMER_GROUP_DIAGRAMS} from './consumerGroups';
import {LAG_DIAGRAMS} from './lag';
import {OPERATIONS_DIAGRAMS} from './operations';
import {PARTITION_DIAGRAMS} from './partitions';
import {REBALANCE_DIAGRAMS} from './rebalances';
import {REPLICATION_DIAGRAMS} from './replication';
import {STORAGE_DIAGRAMS} from './storage';

/** The SVG content of each plate's diagram, by `imageAsset`. */
export const DIAGRAMS: Record<PlateKey, ComponentType> = {
  ...PARTITION_DIAGRAMS,
  ...CAPACITY_DIAGRAMS,
  ...REPLICATION_DIAGRAMS,
  ...CONSUMER_GROUP_DIAGRAMS,
  ...REBALANCE_DIAGRAMS,
  ...LAG_DIAGRAMS,
  ...STORAGE_DIAGRAMS,
  ...OPERATIONS_DIAGRAMS,
};
