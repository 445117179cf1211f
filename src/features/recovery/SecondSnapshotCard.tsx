import type {ReactNode} from 'react';
import {useAppNavigation} from '../../app/routes';
import {attachUnits} from '../../domain/text';
import {formatCount} from '../../presentation/formatting';
import {Button} from '../../ui/controls/Button';
import {Text} from '../../ui/controls/Text';
import {Card} from '../../ui/layout/Card';
import {Column} from '../../ui/layout/flex';

const MESSAGE = attachUnits(
  'A drain time needs rates. Run the command again 30 s to 60 min later, or type them below.',
);

export function SecondSnapshotCard({lag}: {lag: number}): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Card isPadded>
      <Column gap="md">
        <Column gap="xs">
          <Text variant="heading" isNumeric>
            Lag {formatCount(lag, 'msg')}
          </Text>
          <Text variant="secondary" color="muted">
            {MESSAGE}
          </Text>
        </Column>
        <Button
          label="Paste a second snapshot"
          variant="secondary"
          onPress={() => navigation.navigate('Import', {isIncident: true})}
        />
      </Column>
    </Card>
  );
}
