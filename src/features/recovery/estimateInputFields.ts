/** The group fields that an estimate needs, in the order of the form that asks for them. */
export const ESTIMATE_INPUT_FIELDS = [
  {
    name: 'lag',
    label: 'Lag',
    kind: 'integer',
    unit: 'msgs',
    hint: 'The total across all partitions.',
  },
  {
    name: 'consumers',
    label: 'Consumers',
    kind: 'integer',
    unit: undefined,
    hint: 'How many are running now.',
  },
  {
    name: 'perConsumerRate',
    label: 'Rate per consumer',
    kind: 'decimal',
    unit: 'msgs/s',
    hint: 'What one consumer reads at full speed.',
  },
  {
    name: 'produceRate',
    label: 'Produce rate',
    kind: 'decimal',
    unit: 'msgs/s',
    hint: 'What producers write to the whole topic.',
  },
] as const;
