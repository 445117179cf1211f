import type {ReactNode} from 'react';
import {formatCount} from '../../domain/formatting';
import {attachUnits} from '../../domain/text';
import {useAppNavigation} from '../../navigation/routes';
import {Button} from '../../ui/Button';
import {Card} from '../../ui/Card';
import {Column} from '../../ui/layout';
import {Text} from '../../ui/Text';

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
