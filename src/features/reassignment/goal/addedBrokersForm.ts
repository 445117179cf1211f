import {z} from 'zod';
import {spreadOverRacks} from '../../../domain/reassignment/goals';
import {brokerIdSchema, brokerSchema} from '../../../domain/schemas';
import type {ReassignmentGoal} from '../../../domain/schemas';

export type AddedBrokersFields = {ids: string; rack: string};

type AddedBrokers = ReassignmentGoal['addedBrokers'];

const MAX_ADDED_BROKER_COUNT = 200;

/** Parses the typed ids and rack into brokers that are not among `brokers`. */
export function createAddedBrokersSchema(
  brokers: readonly AddedBrokers[number][],
): z.ZodType<AddedBrokers, AddedBrokersFields> {
  const idsSchema = z
    .string()
    .regex(/^[\s,]*\d[\d\s,]*$/, 'Enter whole numbers, separated by commas.')
    .transform(text => Array.from(new Set(text.match(/\d+/g)?.map(Number))))
    .refine(
      ids => ids.length <= MAX_ADDED_BROKER_COUNT,
      `Add at most ${MAX_ADDED_BROKER_COUNT} brokers at once.`,
    )
    .refine(
      ids => ids.every(id => brokerIdSchema.safeParse(id).success),
      'A broker id is at most 2,147,483,647.',
    )
    .superRefine((ids, context) => {
      const usedId = ids.find(id => brokers.some(broker => broker.id === id));
      if (usedId !== undefined) {
        context.addIssue(`Broker ${usedId} is already listed. Balance fills it if it is empty.`);
      }
    });
  return z
    .object({ids: idsSchema, rack: z.string().trim().pipe(brokerSchema.shape.rack.unwrap())})
    .transform(({ids, rack}) =>
      rack === '' ? spreadOverRacks(ids, brokers) : ids.map(id => ({id, rack})),
    );
}
