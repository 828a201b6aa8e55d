const API_PORT = Number(process.env.E2E_PORT ?? 8090);

function getApiUrl(apiPort) {
  return `http://localhost:${apiPort}`;
}

/** Returns the URL of a scratch database on the server that DATABASE_URL names. */
function getDatabaseUrl(apiPort) {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres:///');
  url.pathname = `/lontar_e2e_${apiPort}`;
  return url.href;
}

module.exports = {
  API_PORT,
  API_URL: getApiUrl(API_PORT),
  APP_PORT: API_PORT + 1,
  getApiUrl,
  getDatabaseUrl,
};
