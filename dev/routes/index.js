import { isIP } from 'node:net';
import formBodies from '@fastify/formbody';
import { notFound } from '../../backend/http/refusals.js';
import { controlRoutes } from './controls.js';
import { gatewayPage } from './gateway-page.js';
import { panelPage } from './panel-page.js';

const LOCAL_ROUTES = [controlRoutes, panelPage];

export async function developmentRoutes(server, { site }) {
  await server.register(formBodies);
  await server.register(gatewayPage, { site });
  await server.register(async (local) => {
    local.addHook('onRequest', refuseOtherMachines);
    for (const routes of LOCAL_ROUTES) await local.register(routes, { site });
  });
}

/** The host's name is checked too, or a web page could point its own name at this machine. */
async function refuseOtherMachines({ socket, hostname }) {
  const isThisMachine =
    /^(127\.|::1$|::ffff:127\.)/.test(socket.remoteAddress) ||
    socket.remoteAddress === socket.localAddress;
  const isOwnName = hostname === 'localhost' || isIP(hostname.replace(/[[\]]/g, ''));
  if (!isThisMachine || !isOwnName) throw notFound('address');
}
