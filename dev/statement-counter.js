/** Returns a function that gives the number of SQL statements sent through `pool` from now on. */
export function createStatementCounter(pool) {
  const countedClients = new WeakSet();
  let statementCount = 0;
  pool.on('acquire', (client) => {
    if (countedClients.has(client)) return;
    countedClients.add(client);
    const sendQuery = client.query.bind(client);
    client.query = (...args) => {
      statementCount += 1;
      return sendQuery(...args);
    };
  });
  return () => statementCount;
}
