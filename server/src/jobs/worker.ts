import { groupBy } from 'es-toolkit';
import type { Task } from 'graphile-worker';
import type pg from 'pg';
import { z } from 'zod';
import type { Context } from '../context.ts';
import { startLane } from './lane.ts';
import type { Lane, Routine } from './routine.ts';
import { runRoutine } from './runRoutine.ts';
import { enrolSellers, sweep } from './schedule.ts';

const SWEEP_EVERY_MS = 5_000;

/** Slow routines mostly wait for Amazon; history and documents are bounded by memory. */
const WORKERS: [Lane, number][] = [
  ['quick', 8],
  ['slow', 24],
  ['history', 4],
  ['documents', 1],
];

const payloadSchema = z.object({ sellerId: z.uuid() });

function taskFor(
  context: Context,
  routine: Routine,
  routines: Routine[],
): Task {
  const followers = routines
    .filter(other => other.follows?.includes(routine.name))
    .map(other => other.name);
  return payload =>
    runRoutine(
      context,
      payloadSchema.parse(payload).sellerId,
      routine,
      followers,
    );
}

/** Starts running routines as they fall due. Returns the function that stops it. */
export async function startWorker(
  context: Context,
  pool: pg.Pool,
  routines: Routine[],
): Promise<() => Promise<void>> {
  const { db, log } = context;
  await enrolSellers(
    db,
    routines.map(routine => routine.name),
  );

  const routinesOf = groupBy(routines, routine => routine.lane);
  const lanes = WORKERS.map(([lane, concurrency]) => {
    const tasks = routinesOf[lane].map(routine => [
      routine.name,
      taskFor(context, routine, routines),
    ]);
    return startLane(context, pool, Object.fromEntries(tasks), concurrency);
  });

  async function keepGoing(): Promise<void> {
    await sweep(context);
    // The sweep has shown that the database answers.
    lanes.forEach(lane => lane.renewIfBroken());
  }

  await sweep(context);
  const sweeping = setInterval(() => {
    keepGoing().catch(err => log.warn({ err }, 'Could not sweep'));
  }, SWEEP_EVERY_MS);

  return async () => {
    clearInterval(sweeping);
    await Promise.all(lanes.map(lane => lane.stop()));
  };
}
