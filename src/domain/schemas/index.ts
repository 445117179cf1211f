export * from './assumptions';
export * from './cluster';
export * from './decision';
export * from './evidence';
export type {EntityType} from './fields';
export * from './group';
export * from './importRecord';
export * from './topic';
export * from './workspace';
