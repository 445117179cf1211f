import type {Page} from '@playwright/test';
import {openWorkspace} from './actions';

export const LONG_TOPIC_NAME = 'payments.transactions.authorized.eu-west-1.v2';
export const LONG_GROUP_ID = 'payments-settlement-reconciler-eu-west-1';

/** Replaces the default names of the test builders with names of the length used in production. */
export function lengthenNames(text: string) {
  return text.replaceAll('orders.v1', LONG_TOPIC_NAME).replaceAll('billing-sync', LONG_GROUP_ID);
}

export function openWorkspaceWithLongNames(page: Page, records: object, tabName?: string) {
  return openWorkspace(page, JSON.parse(lengthenNames(JSON.stringify(records))), tabName);
}
