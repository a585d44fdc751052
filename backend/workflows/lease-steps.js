import { leasesWithIds } from '../features/leases/queries.js';
import { catchUpLedgers } from '../features/ledger/change.js';
import { listLedgersWithWorkDue } from '../features/ledger/queries.js';
import { runInLandlordBatches } from '../jobs/batches.js';
import { leasesRunOut, markEnded } from './tenancy/ending.js';
import { renewalsStarting, transferToRenewals } from './tenancy/takeover.js';

const onLeases = (work) => async (ctx, ids) => work(ctx, await leasesWithIds(ctx, ids));

export const startRenewals = async (ctx) =>
  runInLandlordBatches(ctx, await renewalsStarting(ctx), onLeases(transferToRenewals));

export const runLedgers = async (ctx) =>
  runInLandlordBatches(ctx, await listLedgersWithWorkDue(ctx), onLeases(catchUpLedgers));

export const endLeases = async (ctx) =>
  runInLandlordBatches(ctx, await leasesRunOut(ctx), markEnded);
