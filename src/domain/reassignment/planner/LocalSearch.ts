import {runPasses, visitItems} from '../../../tasks/passes';
import type {Pass} from '../../../tasks/passes';
import {scaleProgress} from '../../../tasks/runTask';
import type {IncrementalTask} from '../../../tasks/runTask';
import {applyMove, getViolation, setReplicas} from './model';
import type {BrokerNode, PartitionNode, PlacementModel, ReplicaMove} from './model';
import {MoveSelector} from './MoveSelector';
import type {Objective} from './objectives';
import {PartitionSampler} from './PartitionSampler';
import {RandomSource} from './RandomSource';
import {canScheduleCopies, listConstrainedBrokers} from './scheduleCopies';

/** What the searches for one plan share. */
export type SearchContext = {
  model: PlacementModel;
  /** The partitions that may differ from the initial placement, largest first. */
  partitions: readonly PartitionNode[];
  /** No valid plan copies less. */
  lowerBound: number;
  /** The work so far. Its unit is one step with `CopyObjective`. */
  work: number;
};

/** Bounds the time of all searches for one plan. A time limit would make plans differ between runs. */
const MAX_WORK = 220_000;

/** Checking that the copies can be ordered takes this much work for each partition. */
const SCHEDULE_WORK_PER_PARTITION = 0.2;

/** Applying a move searches the partitions of a broker, with this much work for each. */
const MOVE_WORK_PER_PARTITION = 0.002;

// The length of a round is the least of these.
const STEPS_PER_BROKER = 800;
const STEPS_PER_PARTITION = 150;
const MAX_STEPS_PER_ROUND = 50_000;

const PENALTY_UPDATES_PER_ROUND = 400;

// A round lowers the penalties' scale from a multiple of the largest partition's size to a share of
// the bytes copied per broker. Large partitions thus settle first, and ever smaller ones correct
// the loads.
const START_SCALE_FACTOR = 2;
const END_SCALE_SHARE = 0.005;

/** Above this many partitions, a round is too short to settle them all, so it starts lower. */
const FULL_SCALE_PARTITION_COUNT = 2_000;

/** Replaces a smaller lower bound in the end scale, as a share of the mean partition size. */
const MIN_COPIED_SHARE = 0.1;

export function getSearchProgress(work: number): number {
  return Math.min(1, work / MAX_WORK);
}

/**
 * Simulated annealing over moves and swaps, which may pass through invalid placements. Its tasks
 * yield the share of `MAX_WORK` that is used.
 */
export class LocalSearch {
  private readonly sampler: PartitionSampler;
  private readonly selector: MoveSelector;
  private roundCount = 0;
  /** Has the partitions that changed since the best placement. */
  private readonly bestReplicas = new Map<PartitionNode, readonly BrokerNode[]>();

  constructor(
    private readonly context: SearchContext,
    private readonly objective: Objective,
  ) {
    const random = new RandomSource();
    this.sampler = new PartitionSampler(random);
    this.selector = new MoveSelector(context.model, objective, this.sampler, random);
    this.recordIfBest();
  }

  canContinue(): boolean {
    return this.context.work < MAX_WORK && !this.objective.isReached();
  }

  /** Continues from where the last round ended, which need not be the best placement. */
  *runRound(): IncrementalTask<void> {
    const {model, partitions, work} = this.context;
    const {stepWork} = this.objective;
    if (this.roundCount === 0) {
      yield* this.reportWork(this.sampler.addPartitions(model, partitions), 0);
    }
    this.roundCount += 1;
    const stepCount = Math.min(
      STEPS_PER_BROKER * model.destinations.length,
      STEPS_PER_PARTITION * (partitions.length + 1),
      MAX_STEPS_PER_ROUND,
      (MAX_WORK - work) / stepWork,
    );
    yield* this.reportWork(runPasses([this.createRoundPass(stepCount)]), stepCount * stepWork);
  }

  /** Ends the search, and returns the model to the best placement. */
  restoreBest(): IncrementalTask<void> {
    const task = visitItems(Array.from(this.bestReplicas), ([partition, replicas]) =>
      setReplicas(this.context.model, partition, replicas),
    );
    return this.reportWork(task, 0);
  }

  private reportWork(task: IncrementalTask<void>, taskWork: number): IncrementalTask<void> {
    const {work} = this.context;
    return scaleProgress(task, getSearchProgress(work), getSearchProgress(work + taskWork));
  }

  private createRoundPass(stepCount: number): Pass {
    const {context, objective, selector} = this;
    const {model, partitions, lowerBound} = context;
    const startFactor =
      START_SCALE_FACTOR * Math.min(1, FULL_SCALE_PARTITION_COUNT / partitions.length);
    const startScale = Math.max(1, partitions[0]?.size ?? 0) * startFactor;
    const copiedSize = Math.max(1, lowerBound, model.meanSize * MIN_COPIED_SHARE);
    const endScale = Math.min(
      startScale,
      (copiedSize / model.destinations.length) * END_SCALE_SHARE,
    );
    const updateInterval = Math.ceil(stepCount / PENALTY_UPDATES_PER_ROUND);
    let step = 0;
    return () => {
      if (step % updateInterval === 0) {
        const progress = step / stepCount;
        const scale = startScale * (endScale / startScale) ** progress;
        selector.updatePenalties(scale, progress);
        objective.updatePenalty?.(scale, progress);
      }
      step += 1;
      context.work += objective.stepWork;
      const moves = selector.selectMoves();
      if (moves !== null) {
        moves.forEach(move => this.applyTrackedMove(move));
        this.recordIfBest();
      }
      return this.canContinue() ? Math.min(1, step / stepCount) : 1;
    };
  }

  private applyTrackedMove(move: ReplicaMove): void {
    if (!this.bestReplicas.has(move.partition)) {
      this.bestReplicas.set(move.partition, move.partition.replicas);
    }
    this.objective.recordMove?.(move);
    this.sampler.recordMove(move);
    applyMove(this.context.model, move);
    this.context.work += move.source.replicaCount * MOVE_WORK_PER_PARTITION;
  }

  private recordIfBest(): void {
    const {model, partitions} = this.context;
    if (getViolation(model) > 0 || !this.objective.isImproved()) {
      return;
    }
    if (listConstrainedBrokers(model).length > 0) {
      this.context.work += partitions.length * SCHEDULE_WORK_PER_PARTITION;
    }
    if (canScheduleCopies(model, partitions)) {
      this.objective.recordBest();
      this.bestReplicas.clear();
    }
  }
}
