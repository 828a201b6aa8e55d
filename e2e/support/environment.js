const API_PORT = Number(process.env.E2E_PORT ?? 8090);

/** Returns the URL of a scratch database on the server that DATABASE_URL names. */
function getDatabaseUrl(apiPort) {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres:///');
  url.pathname = `/lontar_e2e_${apiPort}`;
  return url.href;
}

module.exports = {
  API_PORT,
  API_URL: `http://localhost:${API_PORT}`,
  APP_PORT: API_PORT + 1,
  getDatabaseUrl,
};
