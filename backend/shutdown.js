const DRAIN_POLL_INTERVAL_MS = 50;

/**
 * Returns a function that closes the Fastify `server` once its requests in flight have finished.
 * `server.close()` alone also waits for keep-alive connections that become idle after the call.
 */
export function createDrain(server) {
  let activeRequestCount = 0;
  server.server.on('request', (request, response) => {
    activeRequestCount += 1;
    response.once('close', () => (activeRequestCount -= 1));
  });

  return async () => {
    const timer = setInterval(() => {
      if (activeRequestCount === 0) server.server.closeAllConnections();
    }, DRAIN_POLL_INTERVAL_MS);
    await server.close();
    clearInterval(timer);
  };
}

/** On SIGTERM or SIGINT, awaits `stopServer` and exits with 0, or with 1 at the shutdown timeout. */
export function exitOnSignals({ settings, log }, stopServer) {
  let isStopping = false;

  async function handleSignal(signal) {
    // Ctrl+C under `npm start` delivers SIGINT twice: from the terminal, and forwarded by npm.
    if (isStopping) return;
    isStopping = true;
    log.info({ signal }, 'stopping');
    setTimeout(() => {
      log.error('shutdown timed out');
      process.exit(1);
    }, settings.shutdownTimeoutMs);
    await stopServer();
    log.info('stopped');
    // The operator's module may hold sockets or timers that would keep the process alive.
    process.exit(0);
  }

  process.on('SIGTERM', handleSignal).on('SIGINT', handleSignal);
}

/** Replaces Node's default report, which prints the error's message and properties unfiltered. */
export function exitOnUncaughtErrors(log) {
  process.on('uncaughtException', (error) => {
    log.fatal({ err: error }, 'uncaught error');
    process.exit(1);
  });
}
